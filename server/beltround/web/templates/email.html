{# Tables and inline styles: mail clients drop style sheets, web fonts and SVG. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Beltround</title>
  </head>
  <body style="margin:0;padding:16px;background:#F5F4F1;color:#111827;font:16px/1.35 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;word-break:break-word">
      <tr>
        <td style="padding:20px 24px;border-radius:16px 16px 0 0;background-color:#0A5C45;background-image:linear-gradient(135deg,#0A5C45,#12785A 60%,#5F6B38);color:#FFFFFF">
          <div style="font-size:22px;font-weight:700">Beltround</div>
          <div style="font-size:14px">Conveyor inspections and idlers</div>
        </td>
      </tr>
      <tr>
        <td style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
          {% block content %}{% endblock %}
          {% if self.action_url() %}
          <a href="{% block action_url %}{% endblock %}" style="display:block;margin-top:16px;padding:17px 16px;border-radius:16px;background:#0E6B50;color:#FFFFFF;font-size:17px;font-weight:600;text-align:center;text-decoration:none">{% block action_label %}{% endblock %}</a>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding:16px 24px;color:#4B5563;font-size:13px">{% block footer %}{% endblock %}</td>
      </tr>
    </table>
  </body>
</html>
