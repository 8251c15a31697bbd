package auth

import "github.com/google/uuid"

var deviceNamespace = uuid.MustParse("526372aa-9587-4a35-8e85-06518430c944")

// DeriveDeviceID returns the v5 UUID of deviceSecret, in lower case.
func DeriveDeviceID(deviceSecret string) string {
	return uuid.NewSHA1(deviceNamespace, []byte(deviceSecret)).String()
}

// VerifyDeviceID reports whether deviceSecret is a v4 UUID from which deviceID
// derives. Any other secret is refused, because it may be guessable.
func VerifyDeviceID(deviceID, deviceSecret string) bool {
	secret, err := uuid.Parse(deviceSecret)
	return err == nil && secret.Version() == 4 && DeriveDeviceID(deviceSecret) == deviceID
}
