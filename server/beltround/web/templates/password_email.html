{% extends "email.html" %}
{% block content %}
<h1 style="margin:0 0 16px;font-size:24px">{{ subject }}</h1>
<p style="margin:0 0 8px">Hello {{ user.name }},</p>
{# The included text template does not escape its values. #}
<p style="margin:0 0 16px">{% filter forceescape %}{% include "password_email_introduction.txt" %}{% endfilter %}</p>
<div style="padding:10px 0;border-top:1px solid #EEECE8">
  <div style="color:#4B5563;font-size:14px">You sign in as</div>
  <div style="font-weight:600">{{ user.email }}</div>
</div>
{% endblock %}
{% block action_url %}{{ link_url }}{% endblock %}
{% block action_label %}Choose your password{% endblock %}
{% block footer %}The link works once, within {{ lifetime }}. Do not forward it.{% endblock %}
