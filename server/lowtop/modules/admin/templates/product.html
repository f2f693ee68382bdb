{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% set labels = {"model": "Model", "colourway": "Colourway", "release_date": "Release date", "image_url": "Image"} %}
{% block title %}{{ product.model }}{% endblock %}
{% block content %}
{{ parts.page_heading(product.model ~ " " ~ product.colourway, product.brand, back=("/admin/products", "Products")) }}
{{ fields.error_summary() }}
<div class="columns">
  <div class="stack">
    <form class="card stack" method="post" action="/admin/products/{{ product.id }}" enctype="multipart/form-data" data-guard="{{ 'dirty' if form.errors }}">
      {{ fields.csrf_field() }}
      <div class="field-row">
        {{ fields.input_field("model", "Model", required="", maxlength=120) }}
        {{ fields.input_field("colourway", "Colourway", maxlength=120) }}
        {{ fields.image_field("image", "Upload an image") }}
        {{ fields.input_field("image_url", "Or its address", type="url") }}
        {{ fields.input_field("release_date", "Release date", "Release reminders follow this date.", type="date") }}
      </div>
      <div class="actions">
        <button class="button primary">Save corrections</button>
        <span class="hint">Feeds never overwrite a field that you change.</span>
      </div>
    </form>
    {% if product.corrected_fields %}
    <section class="card stack">
      <h2>Corrected by staff</h2>
      {% for name, label in labels.items() if name in product.corrected_fields %}
      <form class="actions spread" method="post" action="/admin/products/{{ product.id }}/corrections/{{ name }}/delete">
        {{ fields.csrf_field() }}
        <span>{{ label }}</span>
        <button class="button" aria-label="Use the shops' value: {{ label }}">Use the shops' value</button>
      </form>
      {% endfor %}
    </section>
    {% endif %}
  </div>
  <aside class="card stack">
    {{ parts.product_card(product) }}
    <p class="hint">In an article: <span class="code">[[{{ product.style_code if product.style_code and "/" not in product.style_code else product.id }}]]</span></p>
    <a class="button" href="/admin/products/{{ product.id }}/merge">This is a duplicate</a>
  </aside>
</div>
{% endblock %}
