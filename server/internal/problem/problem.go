// Package problem is the catalogue of HTTP errors, sent as application/problem+json.
package problem

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"

	"wingcue/server/api"
)

// The catalogue has one entry for each ProblemCode in openapi.yaml.
var (
	InvalidRequest     = newProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest, "The request is invalid.")
	Unauthorized       = newProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized, "The credentials are missing, invalid or expired.")
	Forbidden          = newProblem(http.StatusForbidden, api.ProblemCodeForbidden, "The token does not permit this request.")
	NotFound           = newProblem(http.StatusNotFound, api.ProblemCodeNotFound, "The resource does not exist.")
	MethodNotAllowed   = newProblem(http.StatusMethodNotAllowed, api.ProblemCodeMethodNotAllowed, "The resource does not support this method.")
	BodyTooLarge       = newProblem(http.StatusRequestEntityTooLarge, api.ProblemCodeBodyTooLarge, "The request body is too large.")
	UnsupportedImage   = newProblem(http.StatusUnsupportedMediaType, api.ProblemCodeUnsupportedImage, "The image must be a PNG or a JPEG.")
	ImageTooLarge      = newProblem(http.StatusUnprocessableEntity, api.ProblemCodeImageTooLarge, "The image has too many pixels.")
	QuotaExceeded      = newProblem(http.StatusTooManyRequests, api.ProblemCodeQuotaExceeded, "A storage quota is exceeded.")
	RateLimited        = newProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited, "Too many requests come from this address.")
	ServiceUnavailable = newProblem(http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable, "This feature is unavailable.")
	InternalError      = newProblem(http.StatusInternalServerError, api.ProblemCodeInternalError, "The server failed.")
)

// Problem is an error that a handler returns to choose its response.
type Problem struct {
	body  api.Problem
	cause error
}

func newProblem(status int, code api.ProblemCode, title string) Problem {
	return Problem{body: api.Problem{Status: status, Code: code, Title: title}}
}

// WithDetail returns a copy of p with an explanation for the client.
func (p Problem) WithDetail(detail string) Problem {
	p.body.Detail = &detail
	return p
}

// WithCause returns a copy of p with an error that is logged and never sent.
func (p Problem) WithCause(cause error) Problem {
	p.cause = cause
	return p
}

func (p Problem) Error() string {
	if p.cause == nil {
		return string(p.body.Code)
	}
	return fmt.Sprintf("%s: %v", p.body.Code, p.cause)
}

// WriteResponse is an echo.HTTPErrorHandler.
func WriteResponse(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	body := classifyError(err).body
	header := c.Response().Header()
	header.Set(echo.HeaderContentType, "application/problem+json")
	header.Set(echo.HeaderCacheControl, "no-store")
	if body.Status == http.StatusUnauthorized {
		header.Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	// A failed write means that the client has disconnected.
	_ = c.JSON(body.Status, body)
}

func classifyError(err error) Problem {
	if problem, ok := errors.AsType[Problem](err); ok {
		return problem
	}
	switch {
	case errors.Is(err, echo.ErrNotFound):
		return NotFound
	case errors.Is(err, echo.ErrMethodNotAllowed):
		return MethodNotAllowed
	default:
		return InternalError
	}
}
