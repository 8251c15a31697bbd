package config_test

import (
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/internal/config"
)

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"PUBLIC_URL":        "https://wingcue.example.com",
		"TOKEN_SIGNING_KEY": strings.Repeat("k", 32),
	}
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestOnlyTheKeyAndThePublicURLAreRequired(t *testing.T) {
	settings, err := loadWith(nil)
	require.NoError(t, err)
	assert.Equal(t, ":8080", settings.HTTPAddr)
	assert.Equal(t, 2000, settings.MaxSocketsPerAddress)
	assert.Equal(t, config.SMTPSecurityStartTLS, settings.Mail.Security)
}

func TestEmptyVariableTakesItsDefault(t *testing.T) {
	settings, err := loadWith(map[string]string{"SMTP_PORT": "", "TRUSTED_PROXIES": "", "ANDROID_CERT_FINGERPRINTS": ""})
	require.NoError(t, err)
	assert.Equal(t, 587, settings.Mail.Port)
	assert.Empty(t, settings.TrustedProxies)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	settings, err := loadWith(map[string]string{"PUBLIC_URL": "https://wingcue.example.com/"})
	require.NoError(t, err)
	assert.Equal(t, "https://wingcue.example.com", settings.PublicURL)
}

func TestTrustedProxiesAreRangesOrAddresses(t *testing.T) {
	settings, err := loadWith(map[string]string{"TRUSTED_PROXIES": "10.0.0.0/8, ::1"})
	require.NoError(t, err)
	require.Len(t, settings.TrustedProxies, 2)
	assert.Equal(t, "10.0.0.0/8", settings.TrustedProxies[0].String())
	assert.Equal(t, "::1/128", settings.TrustedProxies[1].String())
}

func TestInvalidValueNamesItsVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value string }{
		{"TOKEN_SIGNING_KEY", ""},
		{"TOKEN_SIGNING_KEY", strings.Repeat("k", 31)},
		{"PUBLIC_URL", ""},
		{"PUBLIC_URL", "wingcue.example.com"},
		{"PUBLIC_URL", "https://example.com/wingcue"},
		{"LOG_LEVEL", "verbose"},
		{"TRUSTED_PROXIES", "proxy"},
		{"MAX_SOCKETS_PER_ADDRESS", "0"},
		{"MAX_SOCKETS_PER_ADDRESS", "many"},
		{"LOGO_STORAGE_LIMIT_MB", "-1"},
		{"SHUTDOWN_DELAY", "-1s"},
		{"DATABASE_URL", "localhost/wingcue"},
		{"REDIS_URL", "localhost:6379"},
		{"SMTP_PORT", "submission"},
		{"OPERATOR_EMAIL", "nobody"},
		{"APP_STORE_URL", "apps.apple.com/app/id1"},
		{"APPLE_APP_ID", "com.example.wingcue"},
		{"ANDROID_CERT_FINGERPRINTS", "AB:CD"},
	} {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := loadWith(map[string]string{testCase.name: testCase.value})
			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestPartialServiceNamesTheMissingVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value, missingName string }{
		{"S3_ENDPOINT", "https://s3.example.com", "S3_BUCKET"},
		{"S3_BUCKET", "wingcue", "S3_ENDPOINT"},
		{"SMTP_HOST", "smtp.example.com", "SUPPORT_MAIL_TO"},
		{"ANDROID_PACKAGE_NAME", "com.example.wingcue", "ANDROID_CERT_FINGERPRINTS"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := loadWith(map[string]string{testCase.name: testCase.value})
			assert.ErrorContains(t, err, testCase.missingName)
		})
	}
}

func TestErrorsQuoteNoSecret(t *testing.T) {
	_, err := loadWith(map[string]string{
		"TOKEN_SIGNING_KEY": "top-secret",
		"DATABASE_URL":      "postgres://user:top-secret@host:port/wingcue",
		"REDIS_URL":         "redis://user:top-secret@host:port",
	})
	require.Error(t, err)
	assert.NotContains(t, err.Error(), "top-secret")
}

func TestMissingKeyIsReportedWithTheOtherErrors(t *testing.T) {
	_, err := config.Load(map[string]string{"REDIS_URL": "redis"})

	assert.ErrorContains(t, err, "TOKEN_SIGNING_KEY has 0 bytes")
	assert.ErrorContains(t, err, "REDIS_URL")
}
