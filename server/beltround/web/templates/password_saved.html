{% extends "page.html" %}
{% block title %}Your password is saved{% endblock %}
{% block content %}
{% if user.role == "technician" %}
<p>Open the Beltround app on your phone, and sign in as <strong>{{ user.email }}</strong>.</p>
<a class="button" href="beltround://">Open the app</a>
{% else %}
<p>Sign in as <strong>{{ user.email }}</strong>, in the portal or in the Beltround app.</p>
<a class="button" href="/portal/">Go to the portal</a>
{% endif %}
{% endblock %}
