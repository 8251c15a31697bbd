package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"regexp"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"wingcue/server/internal/auth"
)

var (
	appleAppIDPattern  = regexp.MustCompile(`^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

func (c Config) validate() error {
	return errors.Join(
		checkCondition(len(c.TokenSigningKey) >= auth.MinKeyBytes,
			"TOKEN_SIGNING_KEY has %d bytes, expected at least %d: generate one with `openssl rand -hex 32`",
			len(c.TokenSigningKey), auth.MinKeyBytes),
		checkCondition(isHTTPOrigin(c.PublicURL),
			"PUBLIC_URL must be an http or https origin with no path, such as https://wingcue.example.com"),
		checkCondition(c.MaxSocketsPerAddress > 0,
			"MAX_SOCKETS_PER_ADDRESS is %d, expected at least 1", c.MaxSocketsPerAddress),
		checkCondition(c.LogoStorageLimitMB > 0,
			"LOGO_STORAGE_LIMIT_MB is %d, expected at least 1", c.LogoStorageLimitMB),
		checkCondition(c.ShutdownDelay >= 0, "SHUTDOWN_DELAY is %s, expected at least 0s", c.ShutdownDelay),
		checkCondition(c.DatabaseURL == "" || canParse(pgx.ParseConfig, c.DatabaseURL),
			"DATABASE_URL must be a URL such as postgres://user:password@host:5432/wingcue"),
		checkCondition(c.RedisURL == "" || canParse(redis.ParseURL, c.RedisURL),
			"REDIS_URL must be a URL such as redis://host:6379/0"),
		checkCondition(c.Operator.Email == "" || canParse(mail.ParseAddress, c.Operator.Email),
			"OPERATOR_EMAIL %q is not a mail address", c.Operator.Email),
		c.S3.validate(),
		c.Mail.validate(),
		c.Website.validate(),
	)
}

func (s S3) validate() error {
	if s.Endpoint == "" && s.Bucket == "" {
		return nil
	}
	return errors.Join(
		checkCondition(isHTTPURL(s.Endpoint), "S3_ENDPOINT must be an http or https URL"),
		checkCondition(s.Bucket != "" && s.AccessKeyID != "" && s.SecretAccessKey != "",
			"S3_ENDPOINT requires S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY"),
	)
}

func (m Mail) validate() error {
	if m.Host == "" {
		return nil
	}
	securityModes := []string{SMTPSecurityStartTLS, SMTPSecurityTLS, SMTPSecurityNone}
	return errors.Join(
		checkCondition(m.Port >= 1 && m.Port <= 65535, "SMTP_PORT is %d, expected 1 to 65535", m.Port),
		checkCondition(slices.Contains(securityModes, m.Security),
			"SMTP_SECURITY is %q, expected one of %v", m.Security, securityModes),
		checkCondition((m.Username == "") == (m.Password == ""), "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
		checkCondition(canParse(mail.ParseAddress, m.From), "SUPPORT_MAIL_FROM %q is not a mail address", m.From),
		checkCondition(canParse(mail.ParseAddress, m.To), "SUPPORT_MAIL_TO %q is not a mail address", m.To),
	)
}

func (w Website) validate() error {
	errs := []error{
		checkCondition(w.AppStoreURL == "" || isHTTPURL(w.AppStoreURL),
			"APP_STORE_URL %q is not an http or https URL", w.AppStoreURL),
		checkCondition(w.PlayStoreURL == "" || isHTTPURL(w.PlayStoreURL),
			"PLAY_STORE_URL %q is not an http or https URL", w.PlayStoreURL),
		checkCondition(w.AppleAppID == "" || appleAppIDPattern.MatchString(w.AppleAppID),
			"APPLE_APP_ID is %q, expected TEAM_ID.BUNDLE_ID", w.AppleAppID),
		checkCondition((w.AndroidPackageName == "") == (len(w.AndroidCertFingerprints) == 0),
			"ANDROID_PACKAGE_NAME and ANDROID_CERT_FINGERPRINTS must be set together"),
	}
	for _, fingerprint := range w.AndroidCertFingerprints {
		errs = append(errs, checkCondition(fingerprintPattern.MatchString(fingerprint),
			"ANDROID_CERT_FINGERPRINTS holds %q, expected 32 hexadecimal bytes separated by colons", fingerprint))
	}
	return errors.Join(errs...)
}

func checkCondition(isMet bool, format string, arguments ...any) error {
	if isMet {
		return nil
	}
	return fmt.Errorf(format, arguments...)
}

// canParse discards the parser's error, which can quote a password.
func canParse[T any](parse func(string) (T, error), value string) bool {
	_, err := parse(value)
	return err == nil
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func isHTTPOrigin(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && isHTTPURL(value) && value == parsed.Scheme+"://"+parsed.Host
}
