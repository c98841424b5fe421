<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.subject }}</title>
  </head>
  {# Mail clients ignore style sheets, so every style is inline. #}
  <body style="margin: 0; padding: 24px 16px; background: #f3f4f6; color: #1f2937; font: 16px/1.5 system-ui, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 24px; background: #ffffff; border: 1px solid #e5e7eb; border-radius: 12px">
      <p style="margin: 0 0 16px; color: #1b5280; font-size: 24px; font-weight: 700">Waldtakt</p>
      <p>{{ text.greeting }} {{ display_name }},</p>
      <p>{{ text.introduction }}</p>
      <a href="{{ link }}" style="display: block; margin: 24px 0; padding: 16px; background: #1b5280; border-radius: 12px; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ text.button }}</a>
      <p style="margin: 0; color: #434c5a; font-size: 14px">{{ text.closing }}</p>
    </div>
  </body>
</html>
