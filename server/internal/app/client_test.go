package app_test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
	"wingcue/server/internal/testsupport"
)

var loadContract = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("image/png", openapi3filter.FileBodyDecoder)
	document, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// A spare idle connection would delay the server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true, ExpectContinueTimeout: testsupport.WaitTimeout}}

type response struct {
	status int
	header http.Header
	body   []byte
}

type device struct {
	id    string
	token string
}

func (s *testServer) newRequest(t *testing.T, method, path, bearerToken string, body []byte) *http.Request {
	request, err := http.NewRequest(method, "http://"+s.getAddress()+path, bytes.NewReader(body))
	require.NoError(t, err)
	if bearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+bearerToken)
	}
	return request
}

func sendUncheckedRequest(t *testing.T, request *http.Request) response {
	received, err := httpClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	return response{status: received.StatusCode, header: received.Header, body: body}
}

// sendRequest fails the test unless the response matches openapi.yaml.
func sendRequest(t *testing.T, request *http.Request) response {
	received := sendUncheckedRequest(t, request)
	contract, err := loadContract()
	require.NoError(t, err)
	route, pathParameters, err := contract.FindRoute(request)
	require.NoError(t, err)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route, PathParams: pathParameters},
		Status:                 received.status,
		Header:                 received.header,
		Body:                   io.NopCloser(bytes.NewReader(received.body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return received
}

func (s *testServer) get(t *testing.T, path string) response {
	return sendRequest(t, s.newRequest(t, http.MethodGet, path, "", nil))
}

func (s *testServer) post(t *testing.T, path, bearerToken string, body []byte) response {
	return sendRequest(t, s.newRequest(t, http.MethodPost, path, bearerToken, body))
}

func (s *testServer) postJSON(t *testing.T, path, bearerToken string, value any) response {
	body, err := json.Marshal(value)
	require.NoError(t, err)
	return s.post(t, path, bearerToken, body)
}

func decodeResponse[T any](t *testing.T, received response, expectedStatus int) T {
	require.Equal(t, expectedStatus, received.status, string(received.body))
	var value T
	require.NoError(t, json.Unmarshal(received.body, &value))
	return value
}

func assertProblem(t *testing.T, received response, expectedStatus int, expectedCode api.ProblemCode) {
	t.Helper()
	assert.Equal(t, "application/problem+json", received.header.Get("Content-Type"))
	assert.Equal(t, expectedCode, decodeResponse[api.Problem](t, received, expectedStatus).Code)
}

func (s *testServer) registerDevice(t *testing.T) device {
	secret := uuid.NewString()
	id := auth.DeriveDeviceID(secret)
	received := s.postJSON(t, "/v1/tokens", "", api.DeviceTokenRequest{DeviceID: id, DeviceSecret: secret})
	return device{id: id, token: decodeResponse[api.DeviceTokenResponse](t, received, http.StatusOK).DeviceToken}
}

func (s *testServer) createSession(t *testing.T, owner device) api.SessionResponse {
	return decodeResponse[api.SessionResponse](t, s.post(t, "/v1/sessions", owner.token, nil), http.StatusCreated)
}

// joinNewSession returns the admitted socket of a new session's owner.
func (s *testServer) joinNewSession(t *testing.T) (*websocket.Conn, api.JoinedMessage) {
	owner := s.registerDevice(t)
	session := s.createSession(t, owner)
	socket, _, err := websocket.DefaultDialer.Dial("ws://"+s.getAddress()+"/v1/socket", nil)
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(testsupport.WaitTimeout)))

	require.NoError(t, socket.WriteJSON(api.JoinMessage{
		Type: api.JoinMessageTypeJoin, Code: session.Code, DeviceID: owner.id, InstanceID: "instance",
		Name: "Controller", Role: api.RoleController, SessionToken: &session.SessionToken,
	}))
	var joined api.JoinedMessage
	require.NoError(t, socket.ReadJSON(&joined))
	require.Equal(t, api.JoinedMessageTypeJoined, joined.Type)
	return socket, joined
}
