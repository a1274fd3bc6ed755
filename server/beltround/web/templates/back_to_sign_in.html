{# The query is the authorization request that the sign-in page was opened with. #}
{% if sign_in_query %}
<a class="link" href="/oauth/authorize?{{ sign_in_query }}">Back to sign-in</a>
{% endif %}
