//! The operations of openapi.json, for tests that walk all of them.

use reqwest::Method;
use serde_json::Value;

pub struct Operation {
    pub id: String,
    pub method: Method,
    pub path_template: String,
    pub is_declared_public: bool,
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
                parameters: operation["parameters"].as_array().cloned().unwrap_or_default(),
            });
        }
    }
    operations
}
