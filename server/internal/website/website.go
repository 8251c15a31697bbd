// Package website serves the browser display, and the files that let a phone
// open its join links in the app.
package website

import (
	"bytes"
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"path/filepath"
	"regexp"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"wingcue/server/internal/config"
	"wingcue/server/internal/problem"
)

// joinPath is the only path that app links claim.
const joinPath = "/join"

const basePolicy = "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; " +
	"frame-ancestors 'none'; img-src 'self'; connect-src 'self'"

var (
	readMethods = []string{http.MethodGet, http.MethodHead}
	// policyHostPattern matches the hosts that a Content-Security-Policy can name.
	policyHostPattern  = regexp.MustCompile(`^[A-Za-z0-9.-]+(:[0-9]+)?$`)
	errPageUnavailable = problem.ServiceUnavailable.WithDetail("The browser display is not built, or WEB_DIR does not name it.")
)

type site struct {
	config.Website
}

// RegisterRoutes adds the page, its assets and the app link files to router.
func RegisterRoutes(router *echo.Echo, settings config.Website) {
	s := site{settings}
	// The app opens /display for "links open in browser": /join would reopen the app.
	for _, path := range []string{"/", joinPath, "/display"} {
		router.Match(readMethods, path, s.getPage, middleware.Gzip())
	}
	router.Match(readMethods, "/assets/:name", s.getAsset)
	router.Match(readMethods, "/.well-known/apple-app-site-association", s.getAppleAssociation)
	router.Match(readMethods, "/.well-known/assetlinks.json", s.getAndroidAssetLinks)
}

func (s site) getPage(c echo.Context) error {
	page, err := s.renderPage()
	if err != nil {
		return errPageUnavailable.WithCause(err)
	}
	header := c.Response().Header()
	header.Set(echo.HeaderCacheControl, "no-cache")
	header.Set(echo.HeaderContentSecurityPolicy, buildPolicy(c.Request().Host))
	return c.HTMLBlob(http.StatusOK, page)
}

// renderPage reads the template each time, so that a new build needs no restart.
func (s site) renderPage() ([]byte, error) {
	if s.Directory == "" {
		return nil, errors.New("WEB_DIR is not set")
	}
	pageTemplate, err := template.ParseFiles(filepath.Join(s.Directory, "index.html"))
	if err != nil {
		return nil, err
	}
	var page bytes.Buffer
	err = pageTemplate.Execute(&page, map[string]string{"AppStoreURL": s.AppStoreURL, "PlayStoreURL": s.PlayStoreURL})
	return page.Bytes(), err
}

// buildPolicy names the socket's host, because Safari 12 does not match 'self'
// to a WebSocket URL.
func buildPolicy(host string) string {
	if !policyHostPattern.MatchString(host) {
		return basePolicy
	}
	return fmt.Sprintf("%s ws://%s wss://%s", basePolicy, host, host)
}
