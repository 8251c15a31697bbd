{{define "title"}}Licences{{end}}

{{define "content"}}
<section class="summary">
  <p>Wingcue is built with this open-source work. Select a name to read its licence.</p>
</section>

{{range .}}
<section>
  <h2>{{.Title}}</h2>
  {{range .Licences}}
  <details>
    <summary><span>{{range $index, $name := .Names}}{{if $index}}, {{end}}{{$name}}{{end}}</span></summary>
    <pre>{{.Text}}</pre>
  </details>
  {{end}}
</section>
{{end}}
{{end}}
