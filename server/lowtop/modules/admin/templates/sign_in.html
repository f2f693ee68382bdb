{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% block title %}Sign in{% endblock %}
{% block layout %}narrow{% endblock %}
{% block content %}
{% if "link" in form.errors %}<p class="banner error" role="alert">{{ form.errors.link }}</p>{% endif %}
{% if not has_mail %}<p class="banner warning">This server cannot send mail. Set SMTP_URL to sign in.</p>{% endif %}
<form class="card stack" method="post" action="/admin/sign-in">
  {{ fields.csrf_field() }}
  <h1>Sign in</h1>
  <p class="muted">We send a sign-in link to your staff address. There is no password.</p>
  {{ fields.input_field("email", "E-mail address", type="email", autocomplete="email", required="", autofocus="") }}
  <button class="button primary">Send link</button>
</form>
{% endblock %}
