{% extends "page.html" %}
{% block title %}This sign-in link does not work{% endblock %}
{% block content %}
<p>Close this page, then sign in again from the Beltround app or portal.</p>
{% endblock %}
