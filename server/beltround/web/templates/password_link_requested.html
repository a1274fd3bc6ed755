{% extends "page.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p>If <strong>{{ email }}</strong> has an account, a link is on its way. It works once, within {{ lifetime }}.</p>
<p class="note">Nothing after a few minutes? Look in your spam, or ask your site administrator for a link.</p>
{% include "back_to_sign_in.html" %}
{% endblock %}
