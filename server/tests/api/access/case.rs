use serde_json::Value;

/// A request that succeeds for `caller`, and the variations of it that must not.
///
/// `{name}` in the request or its body stands for the fixture's value of that name.
pub struct Case {
    pub caller: &'static str,
    pub method: &'static str,
    pub url: &'static str,
    pub body: Body,
    pub denials: Vec<Denial>,
}

pub enum Body {
    Empty,
    Json(Value),
    /// The field `file` of a multipart form.
    File(&'static str),
}

/// A variation of a case's request. It must leave the database unchanged.
pub struct Denial {
    pub caller: &'static str,
    /// The name of a value in the request, and the name of the value to send instead.
    pub replacement: Option<(&'static str, &'static str)>,
    pub outcome: Outcome,
}

#[derive(Debug)]
pub enum Outcome {
    Status(u16),
    /// The request succeeds, because it acts only on what the caller owns.
    NoEffect,
    /// The response is a 200 without the named value, which the rightful caller's has.
    Omits(&'static str),
}

impl Case {
    /// `request_line` is a method and a URL, such as "GET /posts/{post}".
    pub fn new(caller: &'static str, request_line: &'static str) -> Self {
        let (method, url) = request_line.split_once(' ').unwrap();
        Self { caller, method, url, body: Body::Empty, denials: Vec::new() }
    }

    pub fn with_body(self, body: Value) -> Self {
        Self { body: Body::Json(body), ..self }
    }

    pub fn with_file(self, text: &'static str) -> Self {
        Self { body: Body::File(text), ..self }
    }

    /// The same request from `caller` gets `status`.
    pub fn refuse_user(self, caller: &'static str, status: u16) -> Self {
        self.add_denial(Denial { caller, replacement: None, outcome: Outcome::Status(status) })
    }

    /// The rightful caller gets `status` for sending `foreign_name` in place of `own_name`.
    pub fn refuse_id(self, own_name: &'static str, foreign_name: &'static str, status: u16) -> Self {
        let (caller, replacement) = (self.caller, Some((own_name, foreign_name)));
        self.add_denial(Denial { caller, replacement, outcome: Outcome::Status(status) })
    }

    /// The request attaches `{upload}`, and another user's upload is refused in its place.
    pub fn refuse_foreign_upload(self) -> Self {
        self.refuse_id("upload", "foreign_upload", 422)
    }

    /// The same request from `caller` succeeds and changes nothing.
    pub fn ignore_user(self, caller: &'static str) -> Self {
        self.add_denial(Denial { caller, replacement: None, outcome: Outcome::NoEffect })
    }

    /// The rightful caller changes nothing by sending `foreign_name` in place of `own_name`.
    pub fn ignore_id(self, own_name: &'static str, foreign_name: &'static str) -> Self {
        let (caller, replacement) = (self.caller, Some((own_name, foreign_name)));
        self.add_denial(Denial { caller, replacement, outcome: Outcome::NoEffect })
    }

    /// The same request from `caller` returns a result without the value `name`.
    pub fn omit_for_user(self, caller: &'static str, name: &'static str) -> Self {
        self.add_denial(Denial { caller, replacement: None, outcome: Outcome::Omits(name) })
    }

    pub fn format_json_body(&self) -> String {
        match &self.body {
            Body::Json(body) => body.to_string(),
            Body::Empty | Body::File(_) => String::new(),
        }
    }

    fn add_denial(mut self, denial: Denial) -> Self {
        self.denials.push(denial);
        self
    }
}
