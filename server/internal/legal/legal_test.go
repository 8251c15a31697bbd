package legal_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/internal/config"
	"wingcue/server/internal/legal"
	"wingcue/server/internal/logo"
	"wingcue/server/internal/support"
)

func getPage(t *testing.T, options legal.Options, path string) *httptest.ResponseRecorder {
	router := echo.New()
	legal.RegisterRoutes(router, options)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, path, nil))
	require.Equal(t, http.StatusOK, response.Code, path)
	return response
}

func TestEachPageHasItsHeading(t *testing.T) {
	for name, heading := range map[string]string{"terms": "Terms of use", "privacy": "Privacy policy", "licences": "Licences"} {
		assert.Contains(t, getPage(t, legal.Options{}, "/legal/"+name).Body.String(), "<h1>"+heading+"</h1>")
	}
}

func TestPagesLoadNothingFromAThirdParty(t *testing.T) {
	assert.Equal(t, "default-src 'none'; style-src 'self'; font-src 'self'; base-uri 'none'; form-action 'none'",
		getPage(t, legal.Options{}, "/legal/terms").Header().Get("Content-Security-Policy"))
}

func TestStyleSheetIsServed(t *testing.T) {
	assert.Contains(t, getPage(t, legal.Options{}, "/legal/static/style.css").Header().Get("Content-Type"), "text/css")
}

func TestPrivacyPolicyStatesTheRetentionOfTheJobs(t *testing.T) {
	page := getPage(t, legal.Options{HasExpiryJobs: true}, "/legal/privacy").Body.String()
	assert.Contains(t, page, fmt.Sprintf("loaded it for %d days", logo.RetentionDays))
	assert.Contains(t, page, fmt.Sprintf("deleted after %d days", support.RetentionDays))
}

func TestPrivacyPolicyPromisesNoLogoExpiryWithoutJobs(t *testing.T) {
	assert.NotContains(t, getPage(t, legal.Options{}, "/legal/privacy").Body.String(), "A logo is deleted")
}

func TestPoliciesNameTheConfiguredOperator(t *testing.T) {
	options := legal.Options{Operator: config.Operator{Name: "Example & Co", Email: "legal@example.com"}}
	for _, path := range []string{"/legal/terms", "/legal/privacy"} {
		page := getPage(t, options, path).Body.String()
		assert.Contains(t, page, "run by Example &amp; Co")
		assert.Contains(t, page, `href="mailto:legal@example.com"`)
	}
}

func TestLicencesCoverFontsAppAndServer(t *testing.T) {
	page := getPage(t, legal.Options{}, "/legal/licences").Body.String()
	for _, text := range []string{"SIL OPEN FONT LICENSE", "react-native-svg", "github.com/labstack/echo/v4"} {
		assert.Contains(t, page, text)
	}
}
