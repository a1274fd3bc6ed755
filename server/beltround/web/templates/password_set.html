{% extends "page.html" %}
{% block title %}{{ "Choose a new password" if user.password_hash else "Choose your password" }}{% endblock %}
{% block content %}
<p>Use at least {{ min_length }} characters. A few unrelated words are easy to type and hard to guess.</p>
{% if error %}
<p class="error" role="alert">{{ error }}</p>
{% endif %}
<form method="post">
  <label for="email">Email</label>
  <input id="email" type="email" value="{{ user.email }}" autocomplete="username" readonly />
  <label for="password">New password</label>
  <input id="password" name="password" type="password" minlength="{{ min_length }}" autocomplete="new-password" required autofocus />
  <label for="confirmation">Repeat the password</label>
  <input id="confirmation" name="confirmation" type="password" autocomplete="new-password" required />
  <button type="submit">Save password</button>
</form>
{% endblock %}
