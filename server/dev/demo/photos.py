"""Draws a troughed conveyor receding across a plain, as a stand-in for a site photo."""

from dataclasses import dataclass
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = 1600, 1200
STATION_COUNT = 45
NEAREST_DEPTH, STATION_SPACING = 1.1, 0.55
# Cross-sections, in belt widths: (x from the centre line, y below the camera).
BELT_PROFILE = [(-0.5, 0.5), (-0.19, 0.7), (0.19, 0.7), (0.5, 0.5)]
ROLLER_AXES = [
    [(-0.62, 0.5), (-0.24, 0.745)],
    [(-0.19, 0.77), (0.19, 0.77)],
    [(0.24, 0.745), (0.62, 0.5)],
]
FRAME_MEMBERS = [
    [(-0.66, 0.5), (-0.66, 1.35)],
    [(0.66, 0.5), (0.66, 1.35)],
    [(-0.66, 0.88), (0.66, 0.88)],
]
BELT_COLORS = ["#34363A", "#26282B", "#1D1F22"]

Points = list[tuple[float, float]]


@dataclass(frozen=True)
class Camera:
    horizon_y: int
    vanishing_x: int
    offset_x: float
    focal_length: int = 760

    def project_points(self, points: Points, depth: float) -> Points:
        scale = self.focal_length / depth
        return [
            (self.vanishing_x + (x - self.offset_x) * scale, self.horizon_y + y * scale)
            for x, y in points
        ]

    def project_width(self, width: float, depth: float) -> int:
        return max(1, round(width * self.focal_length / depth))


def draw_conveyor_photo(random: Random) -> BytesIO:
    offset_x = random.uniform(-0.7, 0.7)
    camera = Camera(random.randint(300, 440), WIDTH // 2 + round(offset_x * 420), offset_x)
    image = _draw_landscape(camera, random)
    draw = ImageDraw.Draw(image)
    roller_color = random.choice(["#B23A2A", "#D9A520", "#2F6690"])
    for station_index in reversed(range(STATION_COUNT)):
        depth = NEAREST_DEPTH + station_index * STATION_SPACING
        _draw_station(draw, camera, depth, roller_color, random)
    output = BytesIO()
    image.filter(ImageFilter.GaussianBlur(1)).save(output, "JPEG", quality=80)
    output.seek(0)
    return output


def _draw_landscape(camera: Camera, random: Random) -> Image.Image:
    gradient = Image.linear_gradient("L")
    image = ImageOps.colorize(gradient.resize((WIDTH, HEIGHT)), "#C98F63", "#6E3520")
    image.paste(ImageOps.colorize(gradient.resize((WIDTH, camera.horizon_y)), "#5F9BCF", "#E9E2D2"))
    draw = ImageDraw.Draw(image)
    ridge = [(x, camera.horizon_y - random.randint(10, 60)) for x in range(0, WIDTH + 1, 160)]
    draw.polygon([(0, camera.horizon_y), *ridge, (WIDTH, camera.horizon_y)], "#9C6B55")
    for _ in range(900):
        center = (random.randint(0, WIDTH), random.randint(camera.horizon_y + 5, HEIGHT))
        radius = random.uniform(0.002, 0.012) * (center[1] - camera.horizon_y) + 1
        draw.regular_polygon((center, radius), 5, random.randint(0, 72), "#70402A")
    return image


def _draw_station(
    draw: ImageDraw.ImageDraw, camera: Camera, depth: float, roller_color: str, random: Random
) -> None:
    far_depth = depth + STATION_SPACING
    for x in (-0.66, 0.66):
        stringer = [(x, 0.84), (x, 0.94)]
        far_end = camera.project_points(stringer, far_depth)
        draw.polygon(camera.project_points(stringer, depth) + far_end[::-1], "#7C838A")
    for member in FRAME_MEMBERS:
        draw.line(
            camera.project_points(member, depth), "#5D646B", camera.project_width(0.04, depth)
        )
    for axis in ROLLER_AXES:
        draw.line(
            camera.project_points(axis, depth), roller_color, camera.project_width(0.11, depth)
        )
    near_edge = camera.project_points(BELT_PROFILE, depth)
    far_edge = camera.project_points(BELT_PROFILE, far_depth)
    for index, color in enumerate(BELT_COLORS):
        draw.polygon(near_edge[index : index + 2] + far_edge[index : index + 2][::-1], color)
    for rock_depth in sorted(random.uniform(depth + 0.05, far_depth) for _ in range(70))[::-1]:
        x = random.triangular(-0.26, 0.26)
        [center] = camera.project_points([(x, 0.56 + abs(x) * 0.3)], rock_depth)
        radius = camera.project_width(random.uniform(0.02, 0.05), rock_depth)
        color = random.choice(["#6B3524", "#83452E", "#552A1E", "#96593C"])
        draw.regular_polygon((center, radius), 5, random.randint(0, 72), color)
