//! The operations of openapi.json, for tests that walk all of them.

use reqwest::Method;
use serde_json::Value;

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path_template: String,
    pub is_declared_public: bool,
    /// The path parameters, and the query parameters and body fields that hold UUIDs.
    pub id_input_names: Vec<String>,
    parameters: Vec<Value>,
}

impl Operation {
    /// Gives each path parameter `value`, or the first of its allowed values.
    pub fn build_path(&self, value: &str) -> String {
        self.parameters.iter().fold(self.path_template.clone(), |path, parameter| {
            let placeholder = format!("{{{}}}", parameter["name"].as_str().unwrap());
            path.replace(&placeholder, parameter["schema"]["enum"][0].as_str().unwrap_or(value))
        })
    }

    pub fn has_parameter(&self, name: &str) -> bool {
        self.parameters.iter().any(|parameter| parameter["name"] == name)
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, operation) in methods.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().to_owned(),
                method: method.to_uppercase().parse().unwrap(),
                path_template: path.clone(),
                is_declared_public: operation.get("security").is_some(),
                id_input_names: list_id_input_names(&document, operation),
                parameters: operation["parameters"].as_array().cloned().unwrap_or_default(),
            });
        }
    }
    operations
}

fn list_id_input_names(document: &Value, operation: &Value) -> Vec<String> {
    let body_schema = &operation["requestBody"]["content"]["application/json"]["schema"];
    let mut names = list_uuid_field_names(document, "body", body_schema);
    for parameter in operation["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        if parameter["in"] == "path" {
            names.push(name.to_owned());
        } else {
            names.extend(list_uuid_field_names(document, name, &parameter["schema"]));
        }
    }
    names
}

/// Searches the schema of the field `name`, and those nested in it.
fn list_uuid_field_names(document: &Value, name: &str, schema: &Value) -> Vec<String> {
    if schema["format"] == "uuid" {
        return vec![name.to_owned()];
    }
    let referenced_schema = schema["$ref"].as_str().and_then(|reference| document.pointer(&reference[1..]));
    let variants = ["allOf", "oneOf"].into_iter().filter_map(|keyword| schema[keyword].as_array()).flatten();
    let own_schemas = variants.chain(referenced_schema).chain(schema.get("items"));
    let properties = schema["properties"].as_object().into_iter().flatten();
    own_schemas
        .map(|schema| (name, schema))
        .chain(properties.map(|(name, schema)| (name.as_str(), schema)))
        .flat_map(|(name, schema)| list_uuid_field_names(document, name, schema))
        .collect()
}
