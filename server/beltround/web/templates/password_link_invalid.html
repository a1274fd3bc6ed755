{% extends "page.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
<p>It has expired, has been used, or was replaced by a newer one.</p>
<a class="button" href="/password/forgot">Get a new link</a>
{% endblock %}
