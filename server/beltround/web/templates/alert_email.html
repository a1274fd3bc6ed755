{% extends "email.html" %}
{% block content %}
<span style="display:inline-block;padding:4px 12px;border-radius:999px;background:#FDE3E1;color:#A31818;font-size:13px;font-weight:600">&#9888;&#xFE0E; Critical</span>
<h1 style="margin:12px 0 16px;font-size:24px">{{ event.title }}</h1>
{% if event.comment %}
<p style="margin:-8px 0 16px;white-space:pre-wrap">{{ event.comment }}</p>
{% endif %}
{% for label, value in details %}
<div style="padding:10px 0;border-top:1px solid #EEECE8">
  <div style="color:#4B5563;font-size:14px">{{ label }}</div>
  <div style="font-weight:600">{{ value }}</div>
</div>
{% endfor %}
{% endblock %}
{% block action_url %}{{ event_url }}{% endblock %}
{% block action_label %}Open the event{% endblock %}
{% block footer %}You receive critical alerts for {{ site_name }}. Your site administrator can change that.{% endblock %}
