{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Sign in{% endblock %}
{% block layout %}narrow{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/sign-in/link">
  {{ fields.csrf_field() }}
  <input type="hidden" name="token" value="{{ token }}">
  <h1>Almost there</h1>
  <p class="muted">Continue to open the staff console in this browser. The link works once.</p>
  <button class="button primary">Continue</button>
</form>
{% endblock %}
