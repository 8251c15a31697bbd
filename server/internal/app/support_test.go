package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/testsupport"
)

func (s *testServer) submitSupportRequest(t *testing.T, request api.SupportRequest) response {
	return s.postJSON(t, "/v1/support-requests", s.registerDevice(t).token, request)
}

func TestAcceptedSupportRequestIsMailed(t *testing.T) {
	settings, mailbox := newFullSettings(t)
	request := testsupport.NewSupportRequest()

	require.Equal(t, http.StatusAccepted, startMigratedServer(t, settings).submitSupportRequest(t, request).status)

	assert.Contains(t, mailbox.WaitForMail(t).Body, request.Message)
}

func TestLongestFieldsFitTheBodyLimit(t *testing.T) {
	settings, _ := newFullSettings(t)
	request := testsupport.NewSupportRequest()
	// encoding/json writes "<" as 6 bytes.
	request.Message, request.Diagnostics = strings.Repeat("<", 5000), new(strings.Repeat("<", 65536))

	assert.Equal(t, http.StatusAccepted, startMigratedServer(t, settings).submitSupportRequest(t, request).status)
}

func TestEmptySupportRequestIsInvalid(t *testing.T) {
	settings, _ := newFullSettings(t)
	received := startMigratedServer(t, settings).submitSupportRequest(t, api.SupportRequest{})
	assertProblem(t, received, http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestRequestAcceptedDuringARedisOutageIsMailedAfterARestart(t *testing.T) {
	settings, mailbox := newFullSettings(t)
	outageSettings := settings
	outageSettings.RedisURL = "redis://" + testsupport.GetUnreachableAddress(t)
	server, request := startMigratedServer(t, outageSettings), testsupport.NewSupportRequest()
	require.Equal(t, http.StatusAccepted, server.submitSupportRequest(t, request).status)
	server.signalStop()
	require.NoError(t, server.waitForExit())

	startServer(t, settings)

	assert.Contains(t, mailbox.WaitForMail(t).Body, request.Message)
}
