package app_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/config"
)

func TestUnknownPathIsAProblem(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodGet, "/v1/unknown", "", nil)
	assertProblem(t, sendUncheckedRequest(t, request), http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestUnknownMethodIsAProblem(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodGet, "/v1/tokens", "", nil)
	assertProblem(t, sendUncheckedRequest(t, request), http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed)
}

func TestPreflightAllowsAnyOriginWithoutCredentials(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodOptions, "/v1/sessions", "", nil)
	request.Header.Set("Origin", "http://localhost:8081")
	request.Header.Set("Access-Control-Request-Method", http.MethodPost)

	header := sendUncheckedRequest(t, request).header

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, header.Get("Access-Control-Allow-Headers"), "Authorization")
	assert.Empty(t, header.Get("Access-Control-Allow-Credentials"))
}

func TestAnotherOriginCanReadAProblem(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodPost, "/v1/sessions", "", nil)
	request.Header.Set("Origin", "http://localhost:8081")
	assert.Equal(t, "*", sendRequest(t, request).header.Get("Access-Control-Allow-Origin"))
}

func TestAnotherOriginCanReadALegalPage(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodGet, "/legal/terms", "", nil)
	request.Header.Set("Origin", "http://localhost:8081")
	assert.Equal(t, "*", sendUncheckedRequest(t, request).header.Get("Access-Control-Allow-Origin"))
}

func TestJoinLinkSendsNoReferrer(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodGet, "/join?c=K7M4QX&p=1234", "", nil)
	assert.Equal(t, "no-referrer", sendUncheckedRequest(t, request).header.Get("Referrer-Policy"))
}

func TestLogsHoldNoQueryStringOrToken(t *testing.T) {
	server := startServer(t, newRelaySettings(t))
	_, joined := server.joinNewSession(t)
	jwtHeader := joined.SessionToken[:20]

	sendUncheckedRequest(t, server.newRequest(t, http.MethodGet, "/join?c=K7M4QX&p=1234", "", nil))

	server.waitForLog(t, `"route":"/join"`)
	for _, secret := range []string{"K7M4QX", "p=1234", jwtHeader} {
		assert.NotContains(t, server.logs.String(), secret)
	}
}

func TestRateLimitCountsEachClientAddress(t *testing.T) {
	const supportBurst = 30
	loopbackProxy := []config.TrustedProxy{{Prefix: netip.MustParsePrefix("127.0.0.1/32")}}
	for name, testCase := range map[string]struct {
		trustedProxies            []config.TrustedProxy
		firstAddress, nextAddress string
		expectedStatus            int
	}{
		"same address":               {loopbackProxy, "192.0.2.1", "192.0.2.1", http.StatusTooManyRequests},
		"another address":            {loopbackProxy, "192.0.2.1", "192.0.2.2", http.StatusUnauthorized},
		"same IPv6 network":          {loopbackProxy, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"another IPv6 network":       {loopbackProxy, "2001:db8::1", "2001:db8:1::1", http.StatusUnauthorized},
		"header of an unknown proxy": {nil, "192.0.2.1", "192.0.2.2", http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			settings := newRelaySettings(t)
			settings.TrustedProxies = testCase.trustedProxies
			server := startServer(t, settings)
			getStatus := func(forwardedAddress string) int {
				request := server.newRequest(t, http.MethodPost, "/v1/support-requests", "", nil)
				request.Header.Set("X-Forwarded-For", forwardedAddress)
				return sendRequest(t, request).status
			}
			for range supportBurst {
				require.Equal(t, http.StatusUnauthorized, getStatus(testCase.firstAddress))
			}

			assert.Equal(t, testCase.expectedStatus, getStatus(testCase.nextAddress))
		})
	}
}
