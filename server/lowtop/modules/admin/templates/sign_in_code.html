{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Check your inbox{% endblock %}
{% block layout %}narrow{% endblock %}
{% block content %}
<form class="card stack" method="post" action="/admin/sign-in/code">
  {{ fields.csrf_field() }}
  {{ fields.hidden_field("email") }}
  <h1>Check your inbox</h1>
  <p class="muted">If {{ form.values.get("email", "that") }} is a staff address, a link is on its way. Open it, or type its code here.</p>
  {{ fields.input_field("code", "6-digit code", inputmode="numeric", autocomplete="one-time-code", maxlength=6, required="", autofocus="") }}
  <button class="button primary">Sign in</button>
  <a class="button plain" href="/admin/sign-in">Request a new link</a>
</form>
{% endblock %}
