{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% block title %}Merge a duplicate{% endblock %}
{% block layout %}medium{% endblock %}
{% block content %}
{{ parts.page_heading("Merge these products?", "Offers, price history, barcodes, saved items and alerts move to the product that stays.", back=("/admin/products/" ~ source.id ~ "/merge", "Choose another")) }}
{% if source.size_chart_id != target.size_chart_id %}
<p class="banner warning">They use different size charts. Check that they are the same product.</p>
{% endif %}
<div class="field-row">
  <section class="card stack"><h2>Duplicate</h2>{{ parts.product_card(source) }}</section>
  <section class="card stack"><h2>Stays</h2>{{ parts.product_card(target) }}</section>
</div>
<form class="actions" method="post">
  {{ fields.csrf_field() }}
  <button class="button primary">Merge</button>
  <a class="button" href="/admin/products/{{ target.id }}/merge/{{ source.id }}">Swap</a>
  <span class="hint">A merge cannot be undone.</span>
</form>
{% endblock %}
