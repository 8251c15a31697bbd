package website_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"testing"
	"testing/fstest"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/internal/config"
	"wingcue/server/internal/problem"
	"wingcue/server/internal/website"
)

func buildWebsite(t *testing.T) config.Website {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"index.html":             {Data: []byte(`<a href="{{.AppStoreURL}}"></a><a href="{{.PlayStoreURL}}"></a>`)},
		"assets/main-1A2B.js":    {Data: []byte("identity")},
		"assets/main-1A2B.js.br": {Data: []byte("br")},
		"assets/main-1A2B.js.gz": {Data: []byte("gzip")},
		"assets/font-3C4D.woff2": {Data: []byte("wOF2")},
	}))
	return config.Website{Directory: directory}
}

func getResponse(settings config.Website, target, acceptEncoding string) *httptest.ResponseRecorder {
	router := echo.New()
	router.HTTPErrorHandler = problem.WriteResponse
	website.RegisterRoutes(router, settings)
	request := httptest.NewRequest(http.MethodGet, target, nil)
	request.Header.Set("Accept-Encoding", acceptEncoding)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestEachPathServesThePageWithTheStoreLinks(t *testing.T) {
	settings := buildWebsite(t)
	settings.AppStoreURL = "https://store.example.com/app?id=1&locale=en"
	for _, target := range []string{"/", "/join?c=K7M4QX&p=1234", "/display"} {
		assert.Equal(t, `<a href="https://store.example.com/app?id=1&amp;locale=en"></a><a href=""></a>`,
			getResponse(settings, target, "").Body.String(), target)
	}
}

func TestPageIsCompressedAndRevalidated(t *testing.T) {
	header := getResponse(buildWebsite(t), "/join", "gzip").Header()
	assert.Equal(t, "gzip", header.Get("Content-Encoding"))
	assert.Equal(t, "no-cache", header.Get("Cache-Control"))
}

func TestPolicyAllowsOnlyThisHost(t *testing.T) {
	response := getResponse(buildWebsite(t), "http://192.0.2.1:8080/join", "")
	assert.Equal(t, "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'; "+
		"img-src 'self'; connect-src 'self' ws://192.0.2.1:8080 wss://192.0.2.1:8080",
		response.Header().Get("Content-Security-Policy"))
}

func TestPolicyOmitsAHostThatItCannotName(t *testing.T) {
	response := getResponse(buildWebsite(t), "http://[2001:db8::1]:8080/join", "")
	assert.Regexp(t, `connect-src 'self'$`, response.Header().Get("Content-Security-Policy"))
}

func TestPageIsUnavailableWithoutABuild(t *testing.T) {
	for _, directory := range []string{"", t.TempDir()} {
		assert.Equal(t, http.StatusServiceUnavailable, getResponse(config.Website{Directory: directory}, "/join", "").Code)
	}
}

func TestAssetTakesTheBestAcceptedEncoding(t *testing.T) {
	settings := buildWebsite(t)
	for acceptEncoding, expected := range map[string]struct{ body, encoding string }{
		"gzip, deflate, br":  {"br", "br"},
		"gzip, deflate":      {"gzip", "gzip"},
		"br;q=0, gzip;q=0.5": {"gzip", "gzip"},
		"":                   {"identity", ""},
	} {
		response := getResponse(settings, "/assets/main-1A2B.js", acceptEncoding)
		assert.Equal(t, expected.body, response.Body.String())
		assert.Equal(t, expected.encoding, response.Header().Get("Content-Encoding"))
		assert.Contains(t, response.Header().Get("Content-Type"), "javascript")
	}
}

func TestAssetWithoutCompressedVariantsIsServed(t *testing.T) {
	response := getResponse(buildWebsite(t), "/assets/font-3C4D.woff2", "br")
	assert.Equal(t, "wOF2", response.Body.String())
	assert.Equal(t, "font/woff2", response.Header().Get("Content-Type"))
}

func TestAssetIsImmutableForEachEncoding(t *testing.T) {
	header := getResponse(buildWebsite(t), "/assets/main-1A2B.js", "br").Header()
	assert.Equal(t, "public, max-age=31536000, immutable", header.Get("Cache-Control"))
	assert.Equal(t, "Accept-Encoding", header.Get("Vary"))
}

func TestOnlyFilesInTheAssetDirectoryAreServed(t *testing.T) {
	settings := buildWebsite(t)
	for _, target := range []string{"/assets/missing.js", "/assets/.", "/assets/../index.html", "/index.html"} {
		assert.Equal(t, http.StatusNotFound, getResponse(settings, target, "").Code, target)
	}
}

func TestAppLinkFilesAreNotFoundWithoutIdentifiers(t *testing.T) {
	for _, target := range []string{"/.well-known/apple-app-site-association", "/.well-known/assetlinks.json"} {
		assert.Equal(t, http.StatusNotFound, getResponse(config.Website{}, target, "").Code, target)
	}
}

func TestAppleAssociationClaimsOnlyTheJoinPath(t *testing.T) {
	response := getResponse(config.Website{AppleAppID: "ABCDE12345.com.example"}, "/.well-known/apple-app-site-association", "")
	assert.JSONEq(t, `{"applinks": {"details": [{"appIDs": ["ABCDE12345.com.example"], "components": [{"/": "/join"}]}]}}`,
		response.Body.String())
}

func TestAssetLinksNameThePackageAndItsCertificates(t *testing.T) {
	settings := config.Website{AndroidPackageName: "com.example", AndroidCertFingerprints: []string{"AA", "BB"}}
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "com.example", "sha256_cert_fingerprints": ["AA", "BB"]}
	}]`, getResponse(settings, "/.well-known/assetlinks.json", "").Body.String())
}
