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
    {{$otherNames := slice .Names 1}}
    <summary><span>{{index .Names 0}}{{with $otherNames}} <small>and {{len .}} more</small>{{end}}</span></summary>
    {{if $otherNames}}<p>Also covers {{range $index, $name := $otherNames}}{{if $index}}, {{end}}{{$name}}{{end}}.</p>{{end}}
    {{range .SplitParagraphs}}<p>{{.}}</p>{{end}}
  </details>
  {{end}}
</section>
{{end}}
{{end}}
