{% extends "page.html" %}

{% macro field_error(id, message) %}
<p id="{{ id }}" class="error" role="alert">
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="M12 7v6m0 4v.1" />
  </svg>
  {{ message }}
</p>
{% endmacro %}

{% block content %}
<h1>{{ text.title }}</h1>
<form method="post">
  <label for="email">{{ text.email }}</label>
  <input id="email" type="email" autocomplete="username" value="{{ email }}" readonly />

  <label for="password">{{ text.new_password }}</label>
  <input id="password" name="newPassword" type="password" autocomplete="new-password" required
    maxlength="{{ max_password_length }}" aria-describedby="password-note"
    {% if password_error %}aria-invalid="true"{% endif %} />
  {% if password_error %}
  {{ field_error("password-note", password_error) }}
  {% else %}
  <p id="password-note" class="hint">{{ text.rule }}</p>
  {% endif %}

  <label for="repeat">{{ text.repeat_password }}</label>
  <input id="repeat" name="repeatedPassword" type="password" autocomplete="new-password" required
    maxlength="{{ max_password_length }}"
    {% if repeat_error %}aria-invalid="true" aria-describedby="repeat-note"{% endif %} />
  {% if repeat_error %}{{ field_error("repeat-note", repeat_error) }}{% endif %}

  <button>{{ text.save }}</button>
</form>
{% endblock %}
