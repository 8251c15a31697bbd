<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{template "title"}} · Wingcue</title>
    <link rel="stylesheet" href="/legal/static/style.css" />
  </head>
  <body>
    <main>
      <header>
        <p class="overline">Wingcue</p>
        <h1>{{template "title"}}</h1>
      </header>
      {{template "content" .}}
    </main>
  </body>
</html>

{{define "contact"}}
<section>
  <h2>Contact</h2>
  <p>
    {{if .Operator.Name}}This Wingcue service is run by {{.Operator.Name}} (“we”).
    {{else}}“We” means whoever runs the Wingcue server that this page comes from.{{end}}
    {{if .Operator.Email}}Write to <a href="mailto:{{.Operator.Email}}">{{.Operator.Email}}</a>, or use
    {{else}}To reach us, use{{end}}
    Contact support in the app’s Settings.
  </p>
</section>
{{end}}
