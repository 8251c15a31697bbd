package config

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// describeParseErrors rewrites env's errors, which name a Go field, to name the
// variable that the operator set.
func describeParseErrors(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	for index, fieldError := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](fieldError); ok {
			variableName := findVariableName(reflect.TypeFor[Config](), parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", variableName, parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		if field.Name == fieldName {
			return field.Tag.Get("env")
		}
		if field.Type.Kind() == reflect.Struct {
			if nestedName := findVariableName(field.Type, fieldName); nestedName != "" {
				return nestedName
			}
		}
	}
	return ""
}
