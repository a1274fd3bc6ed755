{% extends "page.html" %}
{% block title %}Welcome{% endblock %}
{% block content %}
<p>Use the account that your site administrator set up for you.</p>
{% if error %}
<p class="error" role="alert">{{ error }}</p>
{% endif %}
{# Without an action, the form posts to this URL with the authorization request in its query. #}
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" autocapitalize="none" spellcheck="false" required />
  <label for="password">Password</label>
  <input id="password" name="password" type="password" autocomplete="current-password" required {{ "autofocus" if error }} />
  <button type="submit">Sign in</button>
</form>
<a class="link" href="/password/forgot?{{ sign_in_query }}">Forgot your password?</a>
{% endblock %}
