<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#0A5C45" />
    <title>{% block title %}{% endblock %} · Beltround</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/page.css" />
  </head>
  <body>
    <header>
      <img src="/static/logo.svg" alt="" width="88" height="88" />
      <p class="product-name">Beltround</p>
      <p>Conveyor inspections and idlers</p>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
