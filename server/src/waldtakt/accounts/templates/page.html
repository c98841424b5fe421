<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ text.title }} · Waldtakt</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg class="logo" viewBox="0 0 100 100" aria-hidden="true">
          <rect width="100" height="100" rx="22" fill="#1b5280" />
          <circle cx="50" cy="50" r="34" fill="none" stroke="#5ba3e0" stroke-width="6" />
          <path d="M50 16a34 34 0 0 1 34 34" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round" />
          <path d="M50 26l10.5 16H55l8.5 11H58l8 10.5H53.5v9h-7v-9H34L42 53h-5.5L45 42h-5.5z" fill="#fff" />
        </svg>
        <p class="brand">Waldtakt</p>
      </header>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
