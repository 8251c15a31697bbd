package auth

import (
	"crypto/rand"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"wingcue/server/api"
)

const (
	deviceTokenLifetime  = 24 * time.Hour
	sessionTokenLifetime = 180 * 24 * time.Hour

	// The audience keeps one kind of token from being used as the other.
	deviceAudience  = "device"
	sessionAudience = "session"
)

// Membership is what a session token proves: one device's role in one session.
type Membership struct {
	Code      string   `json:"code"`
	SessionID string   `json:"sessionId"`
	DeviceID  string   `json:"deviceId"`
	Role      api.Role `json:"role"`
}

type sessionClaims struct {
	Membership
	jwt.RegisteredClaims
}

// GenerateSessionID returns the random id of a new session.
func GenerateSessionID() string {
	return rand.Text()
}

// IssueDeviceToken returns a token for deviceID that is valid for 24 hours.
func (s *Signer) IssueDeviceToken(deviceID string) (string, error) {
	claims := newClaims(deviceAudience, deviceTokenLifetime)
	claims.Subject = deviceID
	return s.signToken(claims)
}

// VerifyDeviceToken returns the device id of a valid device token.
func (s *Signer) VerifyDeviceToken(token string) (string, error) {
	var claims jwt.RegisteredClaims
	if err := s.parseToken(token, deviceAudience, &claims); err != nil {
		return "", err
	}
	return claims.Subject, nil
}

// IssueSessionToken returns a token for membership that is valid for 180 days.
func (s *Signer) IssueSessionToken(membership Membership) (string, error) {
	return s.signToken(sessionClaims{membership, newClaims(sessionAudience, sessionTokenLifetime)})
}

// VerifySessionToken returns the membership of a valid session token.
func (s *Signer) VerifySessionToken(token string) (Membership, error) {
	var claims sessionClaims
	if err := s.parseToken(token, sessionAudience, &claims); err != nil {
		return Membership{}, err
	}
	return claims.Membership, nil
}

func newClaims(audience string, lifetime time.Duration) jwt.RegisteredClaims {
	return jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(time.Now().Add(lifetime)),
	}
}

func (s *Signer) signToken(claims jwt.Claims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.tokenKey)
}

func (s *Signer) parseToken(token, audience string, claims jwt.Claims) error {
	_, err := jwt.ParseWithClaims(token, claims,
		func(*jwt.Token) (any, error) { return s.tokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
	)
	if err != nil {
		return fmt.Errorf("verify %s token: %w", audience, err)
	}
	return nil
}
