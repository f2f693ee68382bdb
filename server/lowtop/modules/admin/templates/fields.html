{# Form controls. They read `form` and `csrf_token`, so import them with context. #}

{% macro csrf_field() %}<input type="hidden" name="csrf_token" value="{{ csrf_token }}">{% endmacro %}

{% macro hidden_field(name) %}<input type="hidden" name="{{ name }}" value="{{ form.values.get(name, '') }}">{% endmacro %}

{% macro error_summary() %}
{% if form.errors %}
<p class="banner error" role="alert">
  Nothing was saved.
  {% for name, message in form.errors.items() %}<a href="#{{ name }}">{{ message }}</a> {% endfor %}
</p>
{% endif %}
{% endmacro %}

{% macro field(name, label, hint) %}
{% set error = form.errors.get(name) %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  {{ caller({"id": name, "name": name, "aria-invalid": "true" if error else none, "aria-describedby": name ~ "-note" if error or hint else none}) }}
  {% if error or hint %}<p id="{{ name }}-note" class="{{ 'field-error' if error else 'hint' }}">{{ error or hint }}</p>{% endif %}
</div>
{% endmacro %}

{% macro input_field(name, label, hint=none, type="text") %}
{% set extra_attributes = kwargs %}
{% call(attributes) field(name, label, hint) %}
<input type="{{ type }}" value="{{ form.values.get(name, '') }}"{{ attributes|xmlattr }}{{ extra_attributes|xmlattr }}>
{% endcall %}
{% endmacro %}

{% macro textarea_field(name, label, rows, hint=none) %}
{% call(attributes) field(name, label, hint) %}
<textarea rows="{{ rows }}"{{ attributes|xmlattr }}>{{ form.values.get(name, "") }}</textarea>
{% endcall %}
{% endmacro %}

{% macro select_field(name, label, options) %}
{% call(attributes) field(name, label, none) %}
<select{{ attributes|xmlattr }}>
  {% for option in options %}
  <option value="{{ option }}" {{ "selected" if form.values.get(name) == option }}>{{ option|capitalize }}</option>
  {% endfor %}
</select>
{% endcall %}
{% endmacro %}

{% macro image_field(name, label, hint="JPEG, PNG or WebP, up to " ~ max_upload_bytes // 1048576 ~ " MB.") %}
{% call(attributes) field(name, label, hint) %}
<input type="file" accept="image/jpeg,image/png,image/webp" data-max-bytes="{{ max_upload_bytes }}"{{ attributes|xmlattr }}>
{% endcall %}
{% endmacro %}

{% macro search_form(query) %}
<form class="search" role="search">
  <input type="search" name="query" value="{{ query }}" maxlength="200" aria-label="Search products" placeholder="Brand, model, style code or barcode">
  <button class="button inverse">Search</button>
</form>
{% endmacro %}
