{% extends "email.html" %}
{% block content %}
<span style="display:inline-block;padding:4px 12px;border-radius:999px;background:#E0EFF9;color:#14588A;font-size:13px;font-weight:600">Test</span>
<h1 style="margin:12px 0 8px;font-size:24px">This is a test alert</h1>
<p style="margin:0">{{ summary }}</p>
{% endblock %}
{% block footer %}You receive critical alerts for {{ site_name }}. Your site administrator can change that.{% endblock %}
