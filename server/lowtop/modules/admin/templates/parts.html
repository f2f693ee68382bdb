{# Display parts that several pages share. `pager` and `article_status` need the page's context. #}

{% macro page_heading(title, note=none, back=none) %}
<div class="page-heading">
  <div>
    {% if back %}<a class="back" href="{{ back[0] }}">‹ {{ back[1] }}</a>{% endif %}
    <h1>{{ title }}</h1>
    {% if note %}<p class="muted">{{ note }}</p>{% endif %}
  </div>
  {% if caller is defined %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro empty_state(title, message) %}
<div class="card empty"><h2>{{ title }}</h2><p class="muted">{{ message }}</p></div>
{% endmacro %}

{% macro picture(url, class="thumbnail") %}
<span class="{{ class }}">{% if url %}<img src="{{ url }}" alt="" loading="lazy">{% endif %}</span>
{% endmacro %}

{% macro product_link(product) %}
<a class="subject" href="/admin/products/{{ product.id }}">
  {{ picture(product.image_url) }}
  <span><small>{{ product.brand }}</small><strong>{{ product.model }} {{ product.colourway }}</strong></span>
</a>
{% endmacro %}

{% macro product_card(product) %}
{{ picture(product.image_url, "thumbnail large") }}
<dl>
  <dt>Name</dt><dd>{{ product.brand }} {{ product.model }} {{ product.colourway }}</dd>
  <dt>Style code</dt><dd>{{ product.style_code or "None" }}</dd>
  <dt>Type</dt><dd>{{ product.category|capitalize }}, {{ product.gender }}</dd>
  <dt>Shops</dt><dd>{{ product.shop_count or "None yet" }}</dd>
</dl>
{% endmacro %}

{% macro article_status(article) %}
{% if not article or not article.published_at %}<span class="badge">Draft</span>
{% elif article.published_at > now %}<span class="badge warning">Scheduled</span>
{% else %}<span class="badge success">Published</span>
{% endif %}
{% endmacro %}

{% macro run_status(run) %}
{% set tone = {"succeeded": "success", "not_modified": ""}.get(run.status, "error") %}
<span class="badge {{ tone }}">{{ run.status|replace("_", " ")|capitalize }}</span>
{% endmacro %}

{% macro run_count_headers() %}
{% for label in ("Accepted", "Changed", "Rejected", "Quarantined") %}<th class="number">{{ label }}</th>{% endfor %}
{% endmacro %}

{% macro run_count_cells(run) %}
<td class="number">{{ run.accepted_count|number }}</td>
<td class="number">{{ run.changed_count|number }}</td>
{% for count in (run.rejected_count, run.quarantined_count) %}
<td class="number {{ 'attention' if count else 'muted' }}">{{ count|number }}</td>
{% endfor %}
{% endmacro %}

{% macro pager(has_more) %}
{% if offset or has_more %}
<nav class="actions" aria-label="Pages">
  {% set parameters = {"query": query} if query is defined else {} %}
  {% if offset %}<a class="button" href="?{{ dict(parameters, offset=[offset - page_size, 0]|max)|urlencode }}">Previous</a>{% endif %}
  {% if has_more %}<a class="button" href="?{{ dict(parameters, offset=offset + page_size)|urlencode }}">Next</a>{% endif %}
</nav>
{% endif %}
{% endmacro %}
