// Package legal serves the terms, the privacy policy and the licences.
package legal

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"wingcue/server/internal/config"
	"wingcue/server/internal/logo"
	"wingcue/server/internal/support"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; base-uri 'none'; form-action 'none'"

//go:embed templates static
var files embed.FS

// Options holds the facts about this server that the pages state.
type Options struct {
	Operator config.Operator
	// HasExpiryJobs reports whether expired logos are really deleted.
	HasExpiryJobs bool
}

type policyData struct {
	Options
	LogoRetentionDays    int
	LogoQuotaHours       int
	SupportRetentionDays int
}

// RegisterRoutes adds the pages under /legal to router.
func RegisterRoutes(router *echo.Echo, options Options) {
	getPolicyData := func() (any, error) {
		return policyData{
			Options:              options,
			LogoRetentionDays:    logo.RetentionDays,
			LogoQuotaHours:       int(logo.QuotaPeriod.Hours()),
			SupportRetentionDays: support.RetentionDays,
		}, nil
	}
	for name, getData := range map[string]func() (any, error){
		"terms":    getPolicyData,
		"privacy":  getPolicyData,
		"licences": decodeLicences,
	} {
		router.Match([]string{http.MethodGet, http.MethodHead}, "/legal/"+name, newPageHandler(name, getData), middleware.Gzip())
	}
	router.StaticFS("/legal/static/", echo.MustSubFS(files, "static"))
}

// newPageHandler renders for each request: the pages are rarely read, and the
// licences would otherwise stay in memory.
func newPageHandler(name string, getData func() (any, error)) echo.HandlerFunc {
	pageTemplate := template.Must(template.ParseFS(files, "templates/layout.html", "templates/"+name+".html"))
	return func(c echo.Context) error {
		data, err := getData()
		if err != nil {
			return err
		}
		var page bytes.Buffer
		if err := pageTemplate.Execute(&page, data); err != nil {
			return err
		}
		header := c.Response().Header()
		header.Set(echo.HeaderContentSecurityPolicy, contentSecurityPolicy)
		header.Set(echo.HeaderCacheControl, "no-cache")
		return c.HTMLBlob(http.StatusOK, page.Bytes())
	}
}
