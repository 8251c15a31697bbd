package httpapi

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
	"wingcue/server/internal/problem"
	"wingcue/server/internal/relay"
)

const maxTokenRequestBytes = 1 << 10

var errShuttingDown = problem.ServiceUnavailable.WithDetail("This node is shutting down.")

func (h handlers) createDeviceToken(c echo.Context) error {
	request, err := decodeJSONBody[api.DeviceTokenRequest](c, maxTokenRequestBytes)
	if err != nil {
		return err
	}
	if request.DeviceID == "" || request.DeviceSecret == "" {
		return problem.InvalidRequest.WithDetail("deviceId and deviceSecret are required.")
	}
	if !auth.VerifyDeviceID(request.DeviceID, request.DeviceSecret) {
		return problem.Unauthorized.WithDetail("deviceId must be the v5 UUID of deviceSecret, a v4 UUID.")
	}
	token, err := h.Signer.IssueDeviceToken(request.DeviceID)
	if err != nil {
		return err
	}
	return c.JSON(http.StatusOK, api.DeviceTokenResponse{DeviceToken: token})
}

func (h handlers) createSession(c echo.Context) error {
	deviceID, err := verifyBearerToken(c, h.Signer.VerifyDeviceToken)
	if err != nil {
		return err
	}
	code := h.Relay.GenerateCode()
	token, err := h.Signer.IssueSessionToken(auth.Membership{
		Code: code, SessionID: auth.GenerateSessionID(), DeviceID: deviceID, Role: api.RoleController,
	})
	if err != nil {
		return err
	}
	return c.JSON(http.StatusCreated, api.SessionResponse{Code: code, SessionToken: token})
}

func (h handlers) openSocket(c echo.Context) error {
	err := h.Relay.Upgrade(c.Response(), c.Request(), getClientAddress(c))
	switch {
	case err == nil:
		// The relay wrote the response on the hijacked connection.
		c.Response().Status = http.StatusSwitchingProtocols
		return nil
	case errors.Is(err, relay.ErrAddressLimit):
		return problem.RateLimited.WithDetail("This address has too many open sockets.")
	case errors.Is(err, relay.ErrShuttingDown):
		return errShuttingDown
	case errors.Is(err, relay.ErrInvalidHandshake):
		return problem.InvalidRequest.WithDetail("The request is not a WebSocket handshake.")
	default:
		return err
	}
}
