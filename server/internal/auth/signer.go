// Package auth proves who a device is and which session it belongs to. Every
// proof is a signature, so the server stores neither devices nor sessions.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
)

// MinKeyBytes is the minimum length of a signing key.
const MinKeyBytes = 32

// Signer issues and verifies tokens and payload signatures. It is safe for
// concurrent use.
type Signer struct {
	tokenKey []byte
	// payloadKey differs from tokenKey because clients choose the payloads that
	// are signed: no payload signature may be valid as a token signature.
	payloadKey []byte
}

// NewSigner returns a Signer for a key of at least MinKeyBytes.
func NewSigner(key []byte) (*Signer, error) {
	if len(key) < MinKeyBytes {
		return nil, fmt.Errorf("signing key has %d bytes, expected at least %d", len(key), MinKeyBytes)
	}
	return &Signer{tokenKey: key, payloadKey: computeMAC(key, []byte("payload"))}, nil
}

// SignPayload returns the signature that binds payload to sessionID.
func (s *Signer) SignPayload(sessionID string, payload []byte) string {
	return base64.RawURLEncoding.EncodeToString(computeMAC(s.payloadKey, []byte(sessionID+"\x00"), payload))
}

// VerifyPayload reports whether SignPayload gives signature for these values.
func (s *Signer) VerifyPayload(sessionID string, payload []byte, signature string) bool {
	return hmac.Equal([]byte(s.SignPayload(sessionID, payload)), []byte(signature))
}

func computeMAC(key []byte, parts ...[]byte) []byte {
	mac := hmac.New(sha256.New, key)
	for _, part := range parts {
		mac.Write(part)
	}
	return mac.Sum(nil)
}
