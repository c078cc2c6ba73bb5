// Package schema validates JSON against the schemas in openapi.yaml.
package schema

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"stacktally/server"
)

// Validator is safe for concurrent use.
type Validator struct {
	schemas openapi3.Schemas
}

// NewValidator loads the embedded OpenAPI document.
func NewValidator() (*Validator, error) {
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	if err := document.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	return &Validator{schemas: document.Components.Schemas}, nil
}

// Validate checks decoded JSON against the component schema called schemaName, and rejects U+0000
// in any string. The error names the offending field.
func (v *Validator) Validate(schemaName string, value any) error {
	reference, ok := v.schemas[schemaName]
	if !ok {
		return fmt.Errorf("openapi.yaml has no schema %q", schemaName)
	}
	err := reference.Value.VisitJSON(value)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return fmt.Errorf("/%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	}
	if err != nil {
		return err
	}
	if pointer, found := findNullCharacter(value); found {
		return fmt.Errorf("%s: string contains U+0000", pointer)
	}
	return nil
}

// findNullCharacter returns the JSON pointer of a string in value that contains U+0000.
func findNullCharacter(value any) (pointer string, found bool) {
	switch value := value.(type) {
	case string:
		return "", strings.ContainsRune(value, 0)
	case []any:
		for index, element := range value {
			if pointer, found := findNullCharacter(element); found {
				return fmt.Sprintf("/%d%s", index, pointer), true
			}
		}
	case map[string]any:
		for name, member := range value {
			if pointer, found := findNullCharacter(member); found {
				return "/" + name + pointer, true
			}
		}
	}
	return "", false
}
