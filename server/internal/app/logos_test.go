package app_test

import (
	"bufio"
	"bytes"
	"fmt"
	"image/png"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
	"wingcue/server/internal/logo"
	"wingcue/server/internal/testsupport"
)

func startLogoServer(t *testing.T) *testServer {
	settings := newRelaySettings(t)
	settings.DatabaseURL = testsupport.CreateDatabase(t)
	settings.S3 = testsupport.CreateBucket(t).Settings
	return startMigratedServer(t, settings)
}

func (s *testServer) uploadLogo(t *testing.T, content []byte) response {
	return s.post(t, "/v1/logos", s.createSession(t, s.registerDevice(t)).SessionToken, content)
}

func TestUploadedLogoIsDownloadedWithoutAToken(t *testing.T) {
	server := startLogoServer(t)
	id := decodeResponse[api.LogoResponse](t, server.uploadLogo(t, testsupport.EncodePNG(t, 40, 20)), http.StatusCreated).ID

	received := server.get(t, "/v1/logos/"+id)

	header, err := png.DecodeConfig(bytes.NewReader(received.body))
	require.NoError(t, err)
	assert.Equal(t, 40, header.Width)
	assert.Equal(t, "image/png", received.header.Get("Content-Type"))
}

func TestUnknownLogoIsNotFound(t *testing.T) {
	server := startLogoServer(t)
	for _, id := range []string{strings.Repeat("0", 32), "logo.png"} {
		assertProblem(t, server.get(t, "/v1/logos/"+id), http.StatusNotFound, api.ProblemCodeNotFound)
	}
}

func TestDeviceTokenCannotUpload(t *testing.T) {
	server := startLogoServer(t)
	received := server.post(t, "/v1/logos", server.registerDevice(t).token, testsupport.EncodePNG(t, 4, 4))
	assertProblem(t, received, http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}

func TestDisplayCannotUpload(t *testing.T) {
	server := startLogoServer(t)
	signer, err := auth.NewSigner([]byte(server.settings.TokenSigningKey))
	require.NoError(t, err)
	token, err := signer.IssueSessionToken(auth.Membership{Code: "K7M4QX", SessionID: "session", DeviceID: "device", Role: api.RoleDisplay})
	require.NoError(t, err)

	assertProblem(t, server.post(t, "/v1/logos", token, testsupport.EncodePNG(t, 4, 4)), http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestTextIsAnUnsupportedImage(t *testing.T) {
	received := startLogoServer(t).uploadLogo(t, []byte("text"))
	assertProblem(t, received, http.StatusUnsupportedMediaType, api.ProblemCodeUnsupportedImage)
}

func TestImageAboveTheDimensionLimitIsRefused(t *testing.T) {
	received := startLogoServer(t).uploadLogo(t, testsupport.EncodePNG(t, logo.MaxSidePixels+1, 1))
	assertProblem(t, received, http.StatusUnprocessableEntity, api.ProblemCodeImageTooLarge)
}

func TestFileAboveTheSizeLimitIsRefusedBeforeItIsSent(t *testing.T) {
	server := startLogoServer(t)
	token := server.createSession(t, server.registerDevice(t)).SessionToken
	request := server.newRequest(t, http.MethodPost, "/v1/logos", token, make([]byte, logo.MaxUploadBytes+1))
	request.Header.Set("Expect", "100-continue")

	assertProblem(t, sendRequest(t, request), http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge)
}

// startStalledUpload returns once the server is waiting for the request's body.
func (s *testServer) startStalledUpload(t *testing.T, token string) {
	conn, err := net.Dial("tcp", s.getAddress())
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.Close() })
	_, err = fmt.Fprintf(conn, "POST /v1/logos HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer %s\r\n"+
		"Content-Length: 100\r\nExpect: 100-continue\r\n\r\n", token)
	require.NoError(t, err)
	statusLine, err := bufio.NewReader(conn).ReadString('\n')
	require.NoError(t, err)
	require.Contains(t, statusLine, "100 Continue")
}

func TestNodeReceives32UploadsAtOnce(t *testing.T) {
	server := startLogoServer(t)
	token := server.createSession(t, server.registerDevice(t)).SessionToken
	for range 32 {
		server.startStalledUpload(t, token)
	}

	received := server.post(t, "/v1/logos", token, testsupport.EncodePNG(t, 4, 4))

	assertProblem(t, received, http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable)
}

func TestDeviceHas20UploadsADay(t *testing.T) {
	server := startLogoServer(t)
	token, content := server.createSession(t, server.registerDevice(t)).SessionToken, testsupport.EncodePNG(t, 4, 4)
	for range 20 {
		require.Equal(t, http.StatusCreated, server.post(t, "/v1/logos", token, content).status)
	}

	assertProblem(t, server.post(t, "/v1/logos", token, content), http.StatusTooManyRequests, api.ProblemCodeQuotaExceeded)
}
