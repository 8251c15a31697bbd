package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wingcue/server/api"
)

func TestOwnerJoinsWithNoOptionalService(t *testing.T) {
	_, joined := startServer(t, newRelaySettings(t)).joinNewSession(t)
	assert.Equal(t, "https://wingcue.example.com", joined.PublicURL)
}

func TestDeviceIDOfAnotherSecretIsUnauthorized(t *testing.T) {
	server := startServer(t, newRelaySettings(t))
	request := api.DeviceTokenRequest{DeviceID: server.registerDevice(t).id, DeviceSecret: uuid.NewString()}
	assertProblem(t, server.postJSON(t, "/v1/tokens", "", request), http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}

func TestMalformedTokenRequestIsInvalid(t *testing.T) {
	server := startServer(t, newRelaySettings(t))
	for _, body := range []string{"", "{", "{}", "[]", "null", `{"deviceId": 1}`} {
		assertProblem(t, server.post(t, "/v1/tokens", "", []byte(body)), http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}
}

func TestOversizedChunkedBodyIsRefused(t *testing.T) {
	request := startServer(t, newRelaySettings(t)).newRequest(t, http.MethodPost, "/v1/tokens", "", []byte(strings.Repeat(" ", 2000)))
	request.ContentLength = -1
	assertProblem(t, sendRequest(t, request), http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge)
}

func TestSessionRequiresADeviceToken(t *testing.T) {
	server := startServer(t, newRelaySettings(t))
	sessionToken := server.createSession(t, server.registerDevice(t)).SessionToken
	for _, token := range []string{"", "invalid", sessionToken} {
		assertProblem(t, server.post(t, "/v1/sessions", token, nil), http.StatusUnauthorized, api.ProblemCodeUnauthorized)
	}
}

func TestSocketRequiresAHandshake(t *testing.T) {
	received := startServer(t, newRelaySettings(t)).get(t, "/v1/socket")
	assertProblem(t, received, http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestSocketAboveTheAddressLimitIsRefused(t *testing.T) {
	settings := newRelaySettings(t)
	settings.MaxSocketsPerAddress = 1
	server := startServer(t, settings)
	server.joinNewSession(t)
	request := server.newRequest(t, http.MethodGet, "/v1/socket", "", nil)
	request.Header = http.Header{
		"Connection": {"Upgrade"}, "Upgrade": {"websocket"},
		"Sec-Websocket-Version": {"13"}, "Sec-Websocket-Key": {"AAAAAAAAAAAAAAAAAAAAAA=="},
	}

	assertProblem(t, sendRequest(t, request), http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}
