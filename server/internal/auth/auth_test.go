package auth

import (
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
)

const deviceSecret = "3b241101-e2bb-4255-8caf-4136c566a962"

var membership = Membership{Code: "K7M4QX", SessionID: "session", DeviceID: "device", Role: api.RoleDisplay}

func newSigner(t *testing.T, keyCharacter string) *Signer {
	signer, err := NewSigner([]byte(strings.Repeat(keyCharacter, MinKeyBytes)))
	require.NoError(t, err)
	return signer
}

func issueTokens(t *testing.T, signer *Signer) (deviceToken, sessionToken string) {
	deviceToken, err := signer.IssueDeviceToken("device")
	require.NoError(t, err)
	sessionToken, err = signer.IssueSessionToken(membership)
	require.NoError(t, err)
	return deviceToken, sessionToken
}

func TestDeviceIDIsTheV5UUIDOfTheSecret(t *testing.T) {
	assert.True(t, VerifyDeviceID("7e4be2f4-23c8-5f93-bc33-8fe15744316c", deviceSecret))
}

func TestDeviceIDOfAnotherSecretIsRefused(t *testing.T) {
	assert.False(t, VerifyDeviceID(DeriveDeviceID("9f1c7d52-0a3e-4b6f-8d21-5e4c3b2a1f00"), deviceSecret))
}

func TestSecretThatIsNotAV4UUIDIsRefused(t *testing.T) {
	for _, secret := range []string{"", "password", "00000000-0000-0000-0000-000000000000"} {
		assert.False(t, VerifyDeviceID(DeriveDeviceID(secret), secret), secret)
	}
}

func TestShortKeyIsRefused(t *testing.T) {
	_, err := NewSigner(make([]byte, MinKeyBytes-1))
	assert.EqualError(t, err, "signing key has 31 bytes, expected at least 32")
}

func TestDeviceTokenIsValidFor24Hours(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		signer := newSigner(t, "a")
		token, _ := issueTokens(t, signer)

		time.Sleep(24*time.Hour - time.Second)
		deviceID, err := signer.VerifyDeviceToken(token)
		require.NoError(t, err)
		assert.Equal(t, "device", deviceID)

		time.Sleep(time.Second)
		_, err = signer.VerifyDeviceToken(token)
		assert.ErrorIs(t, err, jwt.ErrTokenExpired)
	})
}

func TestSessionTokenIsValidFor180Days(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		signer := newSigner(t, "a")
		_, token := issueTokens(t, signer)

		time.Sleep(180*24*time.Hour - time.Second)
		actual, err := signer.VerifySessionToken(token)
		require.NoError(t, err)
		assert.Equal(t, membership, actual)

		time.Sleep(time.Second)
		_, err = signer.VerifySessionToken(token)
		assert.ErrorIs(t, err, jwt.ErrTokenExpired)
	})
}

func TestTokenKindsAreNotInterchangeable(t *testing.T) {
	signer := newSigner(t, "a")
	deviceToken, sessionToken := issueTokens(t, signer)

	_, err := signer.VerifySessionToken(deviceToken)
	assert.ErrorIs(t, err, jwt.ErrTokenInvalidAudience)
	_, err = signer.VerifyDeviceToken(sessionToken)
	assert.ErrorIs(t, err, jwt.ErrTokenInvalidAudience)
}

func TestTokenOfAnotherKeyIsRefused(t *testing.T) {
	token, _ := issueTokens(t, newSigner(t, "b"))
	_, err := newSigner(t, "a").VerifyDeviceToken(token)
	assert.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodNone, newClaims(deviceAudience, time.Hour)).
		SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	_, err = newSigner(t, "a").VerifyDeviceToken(token)
	assert.ErrorIs(t, err, jwt.ErrTokenSignatureInvalid)
}

func TestTokenWithoutExpiryIsRefused(t *testing.T) {
	signer := newSigner(t, "a")
	token, err := signer.signToken(jwt.RegisteredClaims{Audience: jwt.ClaimStrings{deviceAudience}})
	require.NoError(t, err)
	_, err = signer.VerifyDeviceToken(token)
	assert.ErrorIs(t, err, jwt.ErrTokenRequiredClaimMissing)
}

func TestPayloadSignatureBindsKeySessionAndPayload(t *testing.T) {
	signer := newSigner(t, "a")
	signature := signer.SignPayload("session", []byte("payload"))

	assert.True(t, signer.VerifyPayload("session", []byte("payload"), signature))
	assert.False(t, signer.VerifyPayload("session", []byte("changed"), signature))
	assert.False(t, signer.VerifyPayload("other", []byte("payload"), signature))
	assert.False(t, signer.VerifyPayload("sessionp", []byte("ayload"), signature))
	assert.False(t, newSigner(t, "b").VerifyPayload("session", []byte("payload"), signature))
}
