/// A size in pixels.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Dimensions {
    pub width: i32,
    pub height: i32,
}

impl Dimensions {
    pub fn pixel_count(self) -> i64 {
        i64::from(self.width) * i64::from(self.height)
    }

    pub fn long_side(self) -> i32 {
        self.width.max(self.height)
    }

    pub fn short_side(self) -> i32 {
        self.width.min(self.height)
    }

    /// Scales down, never up, until both sides are within their limits.
    pub fn shrink_to_fit(self, max_long_side: i32, max_short_side: i32) -> Self {
        let factor = (f64::from(max_long_side) / f64::from(self.long_side()))
            .min(f64::from(max_short_side) / f64::from(self.short_side()));
        self.shrink_by(factor)
    }

    /// Scales down, never up, to the smallest size that still covers `area`.
    pub fn shrink_to_cover(self, area: Self) -> Self {
        let factor = (f64::from(area.width) / f64::from(self.width))
            .max(f64::from(area.height) / f64::from(self.height));
        self.shrink_by(factor)
    }

    fn shrink_by(self, factor: f64) -> Self {
        let scale_side = |side: i32| ((f64::from(side) * factor.min(1.0)).round() as i32).max(1);
        Self { width: scale_side(self.width), height: scale_side(self.height) }
    }

    /// Returns the largest size within `self` whose width divided by its height is `aspect_ratio`.
    pub fn crop_to_aspect_ratio(self, aspect_ratio: f64) -> Self {
        Self {
            width: self.width.min((f64::from(self.height) * aspect_ratio).round() as i32).max(1),
            height: self.height.min((f64::from(self.width) / aspect_ratio).round() as i32).max(1),
        }
    }

    /// 4:2:0 chroma subsampling requires even sides.
    pub fn round_to_even(self) -> Self {
        Self { width: (self.width / 2 * 2).max(2), height: (self.height / 2 * 2).max(2) }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn shrinking_respects_the_tighter_limit() {
        let dimensions = Dimensions { width: 1440, height: 1920 }.shrink_to_fit(1920, 1080);

        assert_eq!(dimensions, Dimensions { width: 1080, height: 1440 });
    }

    #[test]
    fn shrinking_never_enlarges() {
        let dimensions = Dimensions { width: 320, height: 568 }.shrink_to_fit(1920, 1080);

        assert_eq!(dimensions, Dimensions { width: 320, height: 568 });
    }

    #[test]
    fn shrinking_keeps_at_least_one_pixel() {
        let dimensions = Dimensions { width: 4000, height: 1 }.shrink_to_fit(32, 32);

        assert_eq!(dimensions, Dimensions { width: 32, height: 1 });
    }
}
