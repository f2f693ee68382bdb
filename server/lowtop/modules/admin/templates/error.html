{% extends "base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block layout %}narrow{% endblock %}
{% block content %}
<div class="card stack">
  <h1>{{ title }}</h1>
  <p class="muted">{{ message }}</p>
  <a class="button" href="/admin/">Go to the console</a>
</div>
{% endblock %}
