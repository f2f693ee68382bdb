{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% block title %}New release{% endblock %}
{% block layout %}medium{% endblock %}
{% block content %}
{{ parts.page_heading("New release", "For a product that no shop lists yet.", back=("/admin/releases", "Releases")) }}
{{ fields.error_summary() }}
<form class="card stack" method="post" enctype="multipart/form-data" data-guard="{{ 'dirty' if form.errors }}">
  {{ fields.csrf_field() }}
  <div class="field-row">
    {{ fields.input_field("brand", "Brand", required="", maxlength=120) }}
    {{ fields.input_field("model", "Model", required="", maxlength=120) }}
    {{ fields.input_field("colourway", "Colourway", maxlength=120) }}
    {{ fields.input_field("release_date", "Release date", type="date", required="") }}
    {{ fields.select_field("category", "Category", ("sneakers", "clothing")) }}
    {{ fields.select_field("gender", "Size chart", ("men", "women", "kids")) }}
  </div>
  {{ fields.input_field("style_code", "Style code", "Shops' offers join this release by its code. Without one, merge the two later.", maxlength=120) }}
  <div class="field-row">
    {{ fields.image_field("image", "Upload an image") }}
    {{ fields.input_field("image_url", "Or its address", type="url") }}
  </div>
  <div class="actions"><button class="button primary">Add to the calendar</button></div>
</form>
{% endblock %}
