package frame

import (
	"encoding/json"
	"fmt"
	"regexp"
	"strconv"
	"unicode/utf8"
)

// maxIDLength bounds an identifier or signature, which the relay only compares.
const maxIDLength = 64

// object reads typed fields from a JSON object by exact key. A read that fails
// records its error in err, so a parser checks once, after all of its reads.
type object struct {
	fields map[string]json.RawMessage
	err    error
}

func (o *object) hasField(key string) bool {
	_, isPresent := o.fields[key]
	return isPresent
}

// require records the first violated rule.
func (o *object) require(condition bool, key, rule string) {
	if !condition && o.err == nil {
		o.err = fmt.Errorf("%w: %s %s", ErrInvalid, key, rule)
	}
}

func (o *object) decodeString(key string) string {
	var value string
	raw := o.fields[key]
	// Unmarshal alone would accept null.
	o.require(len(raw) > 0 && raw[0] == '"' && json.Unmarshal(raw, &value) == nil, key, "is not a string")
	return value
}

// readString counts the length in code points, as JSON Schema does.
func (o *object) readString(key string, minLength, maxLength int) string {
	value := o.decodeString(key)
	length := utf8.RuneCountInString(value)
	o.require(minLength <= length && length <= maxLength, key, "has a length out of range")
	return value
}

func (o *object) readID(key string) string {
	return o.readString(key, 1, maxIDLength)
}

func (o *object) readName() string {
	return o.readString("name", 1, 24)
}

func (o *object) readMatch(key string, pattern *regexp.Regexp) string {
	value := o.decodeString(key)
	o.require(pattern.MatchString(value), key, "does not match its pattern")
	return value
}

func (o *object) readPayload() string {
	if size := len(o.fields["payload"]) - len(`""`); size > MaxPayloadBytes {
		o.err = fmt.Errorf("%w: payload has %d bytes, limit %d", ErrTooLarge, size, MaxPayloadBytes)
		return ""
	}
	return o.decodeString("payload")
}

func (o *object) readCounter(key string) int64 {
	value, err := strconv.ParseInt(string(o.fields[key]), 10, 64)
	o.require(err == nil && value >= 0, key, "is not a non-negative integer")
	return value
}

func (o *object) readNumber(key string) float64 {
	value, err := strconv.ParseFloat(string(o.fields[key]), 64)
	o.require(err == nil, key, "is not a finite number")
	return value
}
