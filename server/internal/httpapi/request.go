package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/labstack/echo/v4"

	"wingcue/server/internal/problem"
)

// readBody refuses a declared length above maxBytes before it reads anything.
func readBody(c echo.Context, maxBytes int64) ([]byte, error) {
	tooLarge := problem.BodyTooLarge.WithDetail(fmt.Sprintf("The limit is %d bytes.", maxBytes))
	if c.Request().ContentLength > maxBytes {
		return nil, tooLarge
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Response().Writer, c.Request().Body, maxBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, tooLarge
	}
	if err != nil {
		return nil, problem.InvalidRequest.WithDetail("The body is incomplete.")
	}
	return body, nil
}

func decodeJSONBody[T any](c echo.Context, maxBytes int64) (T, error) {
	var value T
	body, err := readBody(c, maxBytes)
	if err != nil {
		return value, err
	}
	if err := json.Unmarshal(body, &value); err != nil {
		return value, problem.InvalidRequest.WithDetail("The body is not the expected JSON: " + err.Error())
	}
	return value, nil
}

// verifyBearerToken returns the claims that verify finds in the request's token.
func verifyBearerToken[T any](c echo.Context, verify func(token string) (T, error)) (T, error) {
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	claims, err := verify(token)
	if err != nil || !strings.EqualFold(scheme, "Bearer") {
		return claims, problem.Unauthorized
	}
	return claims, nil
}
