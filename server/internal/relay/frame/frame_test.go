package frame

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
)

const (
	joinPrefix     = `{"type":"join","code":"K7M4QX","deviceId":"d","instanceId":"i","name":"n",`
	presencePrefix = `{"type":"presence","sequenceNumber":1,"name":"n","revision":0,"updatedBy":"",`
)

var (
	pinHashField    = `"pinHash":"` + strings.Repeat("a", 64) + `"`
	displayKeyField = `"displayKey":"` + strings.Repeat("a", 32) + `"`
)

var validFrames = []string{
	joinPrefix + `"role":"controller","sessionToken":"t"}`,
	joinPrefix + `"role":"controller","deviceToken":"t",` + pinHashField + `}`,
	joinPrefix + `"role":"display","deviceToken":"t",` + displayKeyField + `}`,
	`{"type":"join_accepted","socketId":"s"}`,
	`{"type":"join_denied","socketId":"s","reason":"locked"}`,
	`{"type":"state","sequenceNumber":0,"payload":"{\"text\":\"<é\\n\\\\\"}"}`,
	`{"type":"snapshot_request","name":"` + strings.Repeat("🎤", 24) + `"}`,
	`{"type":"snapshot","recipientId":"d","name":"n","payload":"","signature":"s"}`,
	presencePrefix + `"senderId":"d","role":"display","future":[{"a":null}]}`,
	`{"type":"ping","sentAt":-1.5}`,
	`{"type":"ping","sentAt":1799600000000.25,"recipientId":"d"}`,
	`{"type":"pong","recipientId":"d","sentAt":1,"sessionTime":2}`,
	`{"type":"leave"}`,
	`{"type":"disconnect_device","recipientId":"d"}`,
}

var invalidFrames = map[string]string{
	"empty":                     ``,
	"null":                      `null`,
	"array":                     `[]`,
	"truncated":                 `{"type":"leave"`,
	"trailing data":             `{"type":"leave"}{}`,
	"invalid UTF-8":             "{\"type\":\"snapshot_request\",\"name\":\"\xff\"}",
	"numeric type":              `{"type":1}`,
	"type key in upper case":    `{"TYPE":"leave"}`,
	"field key in upper case":   `{"type":"snapshot_request","NAME":"n"}`,
	"type of the relay":         `{"type":"ack","sequenceNumber":1}`,
	"null payload":              `{"type":"state","sequenceNumber":1,"payload":null}`,
	"object payload":            `{"type":"state","sequenceNumber":1,"payload":{}}`,
	"negative sequence number":  `{"type":"state","sequenceNumber":-1,"payload":""}`,
	"fractional sequence":       `{"type":"state","sequenceNumber":1.5,"payload":""}`,
	"quoted number":             `{"type":"ping","sentAt":"1"}`,
	"infinite number":           `{"type":"ping","sentAt":1e999}`,
	"empty recipient":           `{"type":"ping","sentAt":1,"recipientId":""}`,
	"empty name":                `{"type":"snapshot_request","name":""}`,
	"long name":                 `{"type":"snapshot_request","name":"` + strings.Repeat("a", 25) + `"}`,
	"unknown reason":            `{"type":"join_denied","socketId":"s","reason":"other"}`,
	"presence without revision": `{"type":"presence","sequenceNumber":1,"name":"n","updatedBy":""}`,
	"unknown role":              joinPrefix + `"role":"owner","sessionToken":"t"}`,
	"lower-case code":           joinPrefix + `"role":"display","sessionToken":"t","code":"k7m4qx"}`,
	"no token":                  joinPrefix + `"role":"display",` + pinHashField + `}`,
	"both tokens":               joinPrefix + `"role":"display","sessionToken":"t","deviceToken":"t"}`,
	"no PIN or key":             joinPrefix + `"role":"display","deviceToken":"t"}`,
	"malformed PIN hash":        joinPrefix + `"role":"display","deviceToken":"t","pinHash":"1234"}`,
	"PIN and key":               joinPrefix + `"role":"display","deviceToken":"t",` + pinHashField + `,` + displayKeyField + `}`,
	"key for a controller":      joinPrefix + `"role":"controller","deviceToken":"t",` + displayKeyField + `}`,
	"deep nesting":              presencePrefix + `"a":` + strings.Repeat("[", maxDepth) + strings.Repeat("]", maxDepth) + `}`,
	"too many values":           `{"type":"state","sequenceNumber":1,"payload":"","a":[` + strings.Repeat("0,", maxValueCount) + `0]}`,
}

func encodeParsed(message any) []byte {
	if presence, isPresence := message.(Presence); isPresence {
		return presence.EncodeFrom("d", api.RoleDisplay)
	}
	return Encode(message)
}

// padFrame fills the %s of template so that the frame has size bytes.
func padFrame(template string, size int) []byte {
	return fmt.Appendf(nil, template, strings.Repeat("a", size-len(template)+len("%s")))
}

func TestValidFrameKeepsItsValues(t *testing.T) {
	for _, text := range validFrames {
		message, err := Parse([]byte(text))
		require.NoError(t, err, text)
		assert.JSONEq(t, text, string(encodeParsed(message)))
	}
}

func TestInvalidFrameIsRefused(t *testing.T) {
	for name, text := range invalidFrames {
		_, err := Parse([]byte(text))
		assert.ErrorIs(t, err, ErrInvalid, name)
	}
}

func TestKeyInAnotherCaseDoesNotOverrideAField(t *testing.T) {
	message, err := Parse([]byte(`{"type":"leave","TYPE":"state","senderId":"forged"}`))
	require.NoError(t, err)
	assert.JSONEq(t, `{"type":"leave"}`, string(Encode(message)))
}

func TestBracketsInAStringAreNotNesting(t *testing.T) {
	_, err := Parse([]byte(`{"type":"state","sequenceNumber":1,"payload":"\"` + strings.Repeat("[,", 2*maxValueCount) + `"}`))
	assert.NoError(t, err)
}

func TestUnknownTypeMayCarryAPayload(t *testing.T) {
	_, err := Parse(padFrame(`{"type":"future","payload":"%s"}`, MaxPayloadBytes))
	assert.ErrorIs(t, err, ErrUnknownType)
}

func TestSizeLimitsAreExact(t *testing.T) {
	const emptyState = `{"type":"state","sequenceNumber":1,"payload":""}`
	for template, limit := range map[string]int{
		`{"type":"state","sequenceNumber":1,"payload":"%s"}`:            MaxPayloadBytes + len(emptyState),
		`{"type":"state","sequenceNumber":1,"payload":"\u0041%s"}`:      MaxPayloadBytes + len(emptyState),
		`{"type":"state","sequenceNumber":1,"payload":"","extra":"%s"}`: MaxBytes,
		presencePrefix + `"payload":"%s"}`:                              MaxSmallBytes,
	} {
		_, err := Parse(padFrame(template, limit))
		assert.NoError(t, err, template)
		_, err = Parse(padFrame(template, limit+1))
		assert.ErrorIs(t, err, ErrTooLarge, template)
	}
}

func TestErrorDoesNotQuoteTheValue(t *testing.T) {
	_, err := Parse([]byte(invalidFrames["malformed PIN hash"]))
	assert.EqualError(t, err, "invalid frame: pinHash does not match its pattern")
}

// FuzzParse checks that an accepted frame keeps its type when it is forwarded,
// and that the forwarded frame parses to the same message.
func FuzzParse(f *testing.F) {
	for _, text := range validFrames {
		f.Add([]byte(text))
	}
	for _, text := range invalidFrames {
		f.Add([]byte(text))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		message, err := Parse(data)
		if err != nil {
			require.Nil(t, message)
			return
		}
		encoded := encodeParsed(message)
		require.Equal(t, decodeType(t, data), decodeType(t, encoded))

		// The sender's fields and escapes can take a frame past a size limit.
		if reparsed, err := Parse(encoded); !errors.Is(err, ErrTooLarge) {
			require.NoError(t, err)
			require.Equal(t, encoded, encodeParsed(reparsed))
		}
	})
}

func decodeType(t *testing.T, data []byte) string {
	var fields map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(data, &fields))
	var messageType string
	require.NoError(t, json.Unmarshal(fields["type"], &messageType))
	return messageType
}
