{% from "fields.html" import csrf_field with context %}
{% set sections = [
  ("articles", "Articles"), ("releases", "Releases"), ("products", "Products"),
  ("feeds", "Feeds"), ("quarantine", "Quarantine"),
] %}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{% block title %}{% endblock %} · Lowtop staff</title>
  <link rel="icon" href="/admin/static/icon.svg">
  {% for name in ("base", "forms", "lists", "preview") %}
  <link rel="stylesheet" href="/admin/static/{{ name }}.css">
  {% endfor %}
  <script src="/admin/static/forms.js" defer></script>
</head>
<body>
  <header class="masthead">
    <a class="wordmark" href="/admin/">lowtop<span>.</span> <small>Staff</small></a>
    {% if staff_email %}
    <nav aria-label="Sections">
      {% for path, label in sections %}
      <a href="/admin/{{ path }}" {% if request.url.path.startswith("/admin/" ~ path) %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    <form method="post" action="/admin/sign-out">
      {{ csrf_field() }}
      <span class="muted">{{ staff_email }}</span>
      <button class="button">Sign out</button>
    </form>
    {% endif %}
  </header>
  <main class="{% block layout %}{% endblock %}">
    {% if notice %}<p class="banner success" role="status">{{ notice }}</p>{% endif %}
    {% block content %}{% endblock %}
  </main>
</body>
</html>
