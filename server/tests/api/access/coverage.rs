use super::{case::Case, casting, catalog, groups, moderation, orders, people, posts, projects};
use crate::moderation::operations::{Operation, list_operations};

/// The server stores this id and hands it back to the same user as a link, without reading what it names.
const UNREAD_ID_INPUT: &str = "create_top_up: subjectId";

fn list_all_cases() -> Vec<Case> {
    let areas = [
        casting::list_cases(),
        catalog::list_cases(),
        groups::list_cases(),
        moderation::list_cases(),
        orders::list_cases(),
        people::list_cases(),
        posts::list_cases(),
        projects::list_cases(),
    ];
    areas.into_iter().flatten().collect()
}

/// Returns the path's segments, with `None` for each placeholder.
fn split_path(url: &str) -> Vec<Option<&str>> {
    let path = url.split('?').next().unwrap();
    path.split('/').map(|segment| (!segment.starts_with('{')).then_some(segment)).collect()
}

fn sends_input(case: &Case, operation: &Operation, input_name: &str) -> bool {
    let has_input = operation.path_template.contains(&format!("{{{input_name}}}"))
        || case.url.contains(&format!("{input_name}="))
        || case.format_json_body().contains(&format!("\"{input_name}\":"));
    has_input
        && operation.method == case.method
        && split_path(&operation.path_template) == split_path(case.url)
}

fn list_inputs_without_a_case(cases: &[Case]) -> Vec<String> {
    let mut inputs = Vec::new();
    for operation in list_operations() {
        for input_name in &operation.id_input_names {
            if !cases.iter().any(|case| sends_input(case, &operation, input_name)) {
                inputs.push(format!("{}: {input_name}", operation.id));
            }
        }
    }
    inputs
}

#[test]
fn every_id_of_every_operation_has_a_case() {
    assert_eq!(list_inputs_without_a_case(&list_all_cases()), [UNREAD_ID_INPUT]);
}

#[test]
fn ids_are_found_in_paths_queries_and_nested_bodies() {
    let inputs = list_inputs_without_a_case(&[]);

    for expected in [
        "get_post: postId",
        "get_checkout: targetId",
        "create_post: mediaKeys",
        "update_profile: avatarKey",
        "set_applicant_stages: applicationId",
    ] {
        assert!(inputs.iter().any(|input| input == expected), "{expected} is not in {inputs:?}");
    }
}
