{% extends "base.html" %}
{% import "fields.html" as fields with context %}
{% import "parts.html" as parts with context %}
{% set is_draft = not article or not article.published_at %}
{% set is_live = not is_draft and article.published_at <= now %}
{% block title %}{{ article.title if article else "New article" }}{% endblock %}
{% block content %}
{% call parts.page_heading("Edit article" if article else "New article", back=("/admin/articles", "Articles")) %}
<p class="actions">
  {% if not is_draft %}<span class="muted">{{ article.published_at|instant }}</span>{% endif %}
  {{ parts.article_status(article) }}
</p>
{% endcall %}
{{ fields.error_summary() }}
<div class="columns">
  <form class="card stack" method="post" action="{{ request.url.path }}" enctype="multipart/form-data" data-guard="{{ 'dirty' if request.method == 'POST' }}">
    {{ fields.csrf_field() }}
    {{ fields.hidden_field("revision") }}
    {{ fields.hidden_field("cover_url") }}
    {# The first button is the one that Enter presses, and a preview changes nothing. #}
    <button name="action" value="preview" hidden></button>
    {{ fields.input_field("title", "Title", maxlength=120) }}
    {{ fields.textarea_field("summary", "Summary", 2, "One or two sentences for the journal's list.") }}
    {{ fields.textarea_field("body", "Text", 11, "Markdown: ## heading, - list, **bold**, [link](https://…). [[DD1391-100]] adds that product with its live price. HTML stays text.") }}
    <div class="field-row">
      <div>
        {{ fields.image_field("cover", "Cover") }}
        {% if content.cover_url %}<label class="checkbox"><input type="checkbox" name="remove_cover"> Remove the current cover</label>{% endif %}
      </div>
      {{ fields.image_field("image", "Image in the text", "Added at the end. Move its line, and describe it between the brackets.") }}
    </div>
    {% if not is_live %}
    <div class="schedule">
      {{ fields.input_field("publish_at", "Publish later (Spain time)", type="datetime-local") }}
      <button class="button" name="action" value="schedule">Schedule</button>
    </div>
    {% endif %}
    <div class="actions sticky">
      {% if is_live %}
      <button class="button primary" name="action" value="save">Save changes</button>
      {% else %}
      <button class="button primary" name="action" value="publish">Publish now</button>
      <button class="button" name="action" value="save">{{ "Save draft" if is_draft else "Save changes" }}</button>
      {% endif %}
      <button class="button" name="action" value="preview">Preview</button>
      {% if not is_draft %}
      <button class="button danger" name="action" value="unpublish">{{ "Unpublish" if is_live else "Cancel publication" }}</button>
      {% elif article %}
      <button class="button danger" form="delete-draft">Delete draft</button>
      {% endif %}
    </div>
  </form>
  {% include "article_preview.html" %}
</div>
{% if article and is_draft %}
<form id="delete-draft" method="post" action="{{ request.url.path }}/delete" data-confirm="Delete this draft for good?" hidden>{{ fields.csrf_field() }}</form>
{% endif %}
{% endblock %}
