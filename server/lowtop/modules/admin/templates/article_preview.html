{% import "parts.html" as parts with context %}
{% macro render_spans(spans) %}
{%- for span in spans -%}
{%- set classes = ["bold" if span.is_bold or span.product_id, "italic" if span.is_italic, "code" if span.is_code]|select|join(" ") -%}
{%- if span.url -%}
<a class="{{ classes }}" href="{{ span.url }}" target="_blank">{{ span.text }}</a>
{%- else -%}
<span class="{{ classes }}">{{ span.text }}</span>
{%- endif -%}
{%- endfor -%}
{% endmacro %}

<section class="preview" aria-label="Preview" tabindex="0">
  {% if not (content.title or blocks or content.cover_url) %}
  <p class="preview-empty muted">Choose Preview to see the article as it reads in the app.</p>
  {% endif %}
  {% if content.cover_url %}<img class="preview-cover" src="{{ content.cover_url }}" alt="Cover">{% endif %}
  {% if content.title %}<h2 class="preview-title">{{ content.title }}</h2>{% endif %}
  {% if content.summary %}<p class="muted">{{ content.summary }}</p>{% endif %}
  {% for block in blocks %}
  {% if block.type == "heading" %}
  <h3>{{ render_spans(block.spans) }}</h3>
  {% elif block.type == "subheading" %}
  <h4>{{ render_spans(block.spans) }}</h4>
  {% elif block.type == "paragraph" %}
  <p>{{ render_spans(block.spans) }}</p>
  {% elif block.type == "quote" %}
  <blockquote>{{ render_spans(block.spans) }}</blockquote>
  {% elif block.type == "listItem" %}
  <div class="list-item {{ 'nested' if block.depth }}"><b>{{ block.marker }}</b><p>{{ render_spans(block.spans) }}</p></div>
  {% elif block.type == "image" %}
  <figure><img src="{{ block.url }}" alt=""><figcaption class="hint">{{ block.description }}</figcaption></figure>
  {% elif block.type == "product" %}
  {% set offer = block.product.best_offer %}
  <div class="card preview-product">
    {{ parts.product_link(block.product) }}
    <strong class="nowrap">{{ offer.price_cents|money(offer.currency) if offer else "No offers" }}</strong>
  </div>
  {% else %}
  <hr>
  {% endif %}
  {% endfor %}
</section>
