{% extends "page.html" %}
{% block title %}Forgot your password?{% endblock %}
{% block content %}
<p>Enter the email that you sign in with, and we will send you a link to choose a new one.</p>
<form method="post">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" maxlength="254" autocomplete="username" autocapitalize="none" spellcheck="false" required autofocus />
  <button type="submit">Send me a link</button>
</form>
{% include "back_to_sign_in.html" %}
{% endblock %}
