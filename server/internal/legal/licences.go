package legal

import (
	_ "embed"
	"encoding/json"
	"regexp"
)

// licencesJSON is written by scripts/generateLicences.ts.
//
//go:embed licences.json
var licencesJSON []byte

// paragraphBreakPattern matches blank lines and horizontal rules.
var paragraphBreakPattern = regexp.MustCompile(`\n[\s=-]*\n`)

type licenceSection struct {
	Title    string
	Licences []licence
}

// licence is one text, and the components that are published under it.
type licence struct {
	Names []string
	Text  string
}

// SplitParagraphs lets a narrow screen reflow text that is wrapped at 80 columns.
func (l licence) SplitParagraphs() []string {
	return paragraphBreakPattern.Split(l.Text, -1)
}

func decodeLicences() (any, error) {
	var sections []licenceSection
	err := json.Unmarshal(licencesJSON, &sections)
	return sections, err
}
